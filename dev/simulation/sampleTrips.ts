import { z } from 'zod';

const startSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  headingDeg: z.number(),
  roadName: z.string().nullable(),
});

const sampleTripSchema = z.object({
  id: z.string(),
  title: z.string(),
  start: startSchema,
  destination: z.object({ lat: z.number(), lon: z.number(), street: z.string().nullable() }),
  searchText: z.string(),
});

const sampleTripsSchema = z.object({ defaultStart: startSchema, trips: z.array(sampleTripSchema) });

export type SampleTrip = z.infer<typeof sampleTripSchema>;
type SampleTrips = z.infer<typeof sampleTripsSchema>;

/** Reads a route of the development server, which the OpenAPI file does not describe. */
export async function fetchSampleTrips(apiUrl: string): Promise<SampleTrips> {
  const response = await fetch(`${apiUrl}/dev/sample-trips`);
  if (!response.ok) {
    throw new Error(`GET /dev/sample-trips failed with status=${response.status}`);
  }
  return sampleTripsSchema.parse(await response.json());
}
