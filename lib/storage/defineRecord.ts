import { z } from "zod";

const envelopeSchema = z.object({ formatVersion: z.int(), value: z.unknown() });

interface RecordDefinition<Value> {
  schema: z.ZodType<Value>;
  version: number;
  /** `migrations[n]` converts a value of version n to version n + 1. */
  migrations?: Partial<Record<number, (value: never) => unknown>>;
}

/** Converts one kind of stored value to and from its JSON text. */
export interface RecordType<Value> {
  serializeValue(value: Value): string;
  /** Migrates an earlier version in memory. Throws if the result is invalid. */
  parseValue(json: string): Value;
}

export function defineRecord<Value>({
  schema,
  version,
  migrations = {},
}: RecordDefinition<Value>): RecordType<Value> {
  function migrateValue(value: unknown, formatVersion: number): unknown {
    if (formatVersion === version) return value;
    const runMigration = migrations[formatVersion];
    if (runMigration === undefined) {
      throw new Error(
        `No migration from formatVersion ${formatVersion} toward version ${version}`,
      );
    }
    return migrateValue(runMigration(value as never), formatVersion + 1);
  }

  return {
    serializeValue: (value) =>
      JSON.stringify({ formatVersion: version, value }),
    parseValue(json) {
      const { formatVersion, value } = envelopeSchema.parse(JSON.parse(json));
      return schema.parse(migrateValue(value, formatVersion));
    },
  };
}
