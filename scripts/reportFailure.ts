/** Prints the message of `error` without its stack, and sets a failing exit code. */
export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
