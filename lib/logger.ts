type LogFields = Record<string, unknown>;

/** Writes to the device's console only. Nothing logged leaves the device. */
export const logger = {
  /** An expected failure that the app recovers from, such as an offline store. */
  info(message: string, fields: LogFields): void {
    console.info(message, fields);
  },
  /** An unexpected failure. */
  error(message: string, fields: LogFields): void {
    console.error(message, fields);
  },
};
