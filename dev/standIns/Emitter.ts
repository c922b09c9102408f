export { Emitter } from '../../src/shared/utils/Emitter';
