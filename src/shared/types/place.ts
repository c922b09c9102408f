import type { z } from 'zod';
import { zUserPlace } from '../api/generated/zod.gen';

export const placeSchema = zUserPlace.omit({
  customName: true,
  savedAt: true,
  savedChangedAt: true,
  lastUsedAt: true,
  recentChangedAt: true,
});

/** A destination, wherever it came from. */
export type Place = z.infer<typeof placeSchema>;
