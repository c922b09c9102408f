const LEHMER_MULTIPLIER = 48_271;
const LEHMER_MODULUS = 2 ** 31 - 1;

/** Returns a uniform number between 0 and 1. */
export type RandomSource = () => number;

/** The Park-Miller generator, for repeatable noise. `seed` is a positive integer. */
export function createRandomSource(seed: number): RandomSource {
  let state = (seed * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
  return () => {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  };
}

/** The Box-Muller transform, with a mean of 0. */
export function sampleNormal(getRandom: RandomSource, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - getRandom()));
  return standardDeviation * radius * Math.cos(2 * Math.PI * getRandom());
}
