import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { captureError } from '../shared/services/services';
import type { KeepAwakeService } from '../shared/services/system';

const LOCK_TAG = 'trip';

export const deviceKeepAwake: KeepAwakeService = {
  setEnabled(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG);
    change.catch(captureError);
  },
};
