import { LOCK_TIMEOUT_MS } from '../config/limits';

/**
 * Compares two { wallTime, monotonicTime } readings. The monotonic clock stops while the phone
 * sleeps and the wall clock can be changed, so neither is sufficient alone.
 */
export function hasLockTimeoutElapsed(earlierReading, laterReading) {
  const wallDuration = laterReading.wallTime - earlierReading.wallTime;
  const monotonicDuration = laterReading.monotonicTime - earlierReading.monotonicTime;
  return wallDuration < 0 || wallDuration > LOCK_TIMEOUT_MS || monotonicDuration > LOCK_TIMEOUT_MS;
}
