import { useRegionStore } from '../../src/store/regionStore';
import { useSettingsStore } from '../../src/store/settingsStore';

/** The stores that screenshots set directly, for states that the open screen cannot reach. */
export const previewStores = { regions: useRegionStore, settings: useSettingsStore };

declare global {
  interface Window {
    /** Set in the window that runs the app. */
    previewStores: typeof previewStores;
  }
}
