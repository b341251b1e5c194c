/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 when there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getMean(values: ArrayLike<number>): number {
  return new Float64Array(values).reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

/** Returns the integers from 0 up to, but not including, `length`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
