import { dependencies } from '../../../../package.json';
import libraryLicences from '../libraryLicences.json';

test('libraryLicences.json credits each runtime dependency in package.json', () => {
  expect(Object.keys(libraryLicences)).toEqual(Object.keys(dependencies));
});
