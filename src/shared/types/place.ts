import { z } from 'zod';

export const placeSchema = z.object({
  id: z.string(),
  label: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  source: z.enum(['search', 'threeWords', 'mapPress']),
  /** The street from which the router approaches the place. */
  street: z.string().nullish(),
  threeWords: z.string().nullish(),
});

/** A destination, wherever it came from. */
export type Place = z.infer<typeof placeSchema>;
