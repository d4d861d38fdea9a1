import { z } from "zod";

import { defineRecord } from "../defineRecord";

const record = defineRecord({
  schema: z.string().array(),
  version: 3,
  migrations: {
    1: (count: number) => String(count),
    2: (text: string) => [text],
  },
});

it("serializes a value with its current version", () => {
  expect(record.serializeValue(["a"])).toBe(
    '{"formatVersion":3,"value":["a"]}',
  );
});

it("runs every migration after the stored version, in order", () => {
  expect(record.parseValue('{"formatVersion":1,"value":7}')).toEqual(["7"]);
});

it("validates the migrated value", () => {
  expect(() => record.parseValue('{"formatVersion":2,"value":7}')).toThrow(
    z.ZodError,
  );
});

it("rejects a later version", () => {
  expect(() => record.parseValue('{"formatVersion":4,"value":["a"]}')).toThrow(
    "No migration from formatVersion 4",
  );
});
