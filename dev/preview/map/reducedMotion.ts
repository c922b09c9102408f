/** MapLibre's camera jumps under this preference, so labels and the puck do not animate either. */
export function isMotionReduced(): boolean {
  return matchMedia('(prefers-reduced-motion)').matches;
}
