export interface Check {
  description: string;
  /** Throws or rejects if `description` does not hold. */
  assertCondition(): void | Promise<void>;
}

/** Prints one line per check, and sets a failing exit code if any check fails. */
export async function runChecks(checks: Check[]): Promise<void> {
  for (const { description, assertCondition } of checks) {
    try {
      await assertCondition();
      console.log(`PASS ${description}`);
    } catch (error) {
      console.error(`FAIL ${description}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}
