import Config from 'react-native-config';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  API_URL: z
    .string()
    .regex(/^https?:\/\/\S+$/)
    .transform(url => url.replace(/\/+$/, '')),
  MAPBOX_ACCESS_TOKEN: z.string().startsWith('pk.'),
  SENTRY_DSN: z.string().default(''),
});

type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Returns the values that the native build took from .env. */
export function readBuildSettings(): BuildSettings {
  const result = buildSettingsSchema.safeParse(Config);
  if (!result.success) {
    throw new Error(`.env is invalid; see .env.example\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
