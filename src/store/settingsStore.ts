import { z } from 'zod';
import { createPersistedStore } from './persistedStore';

const settingsSchema = z.object({
  units: z.enum(['mi', 'km']),
  mapTheme: z.enum(['auto', 'day', 'night']),
  isMuted: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  scope: 'user',
  version: 1,
  schema: settingsSchema,
  initialState: { units: 'mi', mapTheme: 'auto', isMuted: false },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
