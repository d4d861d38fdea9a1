/** Returns the integers from 0 to `length` − 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
