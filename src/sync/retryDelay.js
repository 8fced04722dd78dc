/** Doubles with each setback. The random part keeps devices from all coming back at once. */
export function retryDelay({ firstRetry, longestRetry }, setbacks) {
  return Math.min(firstRetry * 2 ** setbacks, longestRetry) * (0.5 + Math.random() / 2);
}
