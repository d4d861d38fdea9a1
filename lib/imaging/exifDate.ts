import { z } from "zod";

import { formatLocalDateTime } from "../localTime";
import { createTextField, type ExifField } from "./encodeExif";

const DATE_TIME_ORIGINAL_ID = 0x9003;
const OFFSET_TIME_ORIGINAL_ID = 0x9011;
const SUB_SEC_TIME_ORIGINAL_ID = 0x9291;

/** EXIF specifies `YYYY:MM:DD HH:mm:ss`, and some editors use other separators. */
const DATE_TIME_PATTERN = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

const localDateTimeSchema = z.iso.datetime({ local: true });

/**
 * Returns `YYYY-MM-DDTHH:mm:ss.sss±HH:mm`, or null if `dateTime` is not a date.
 * A missing `offset` becomes the device's on that date, since Android's media
 * scanner ignores an old date that has none.
 */
export function parseExifDate(
  dateTime = "",
  subseconds = "",
  offset = "",
): string | null {
  const match = DATE_TIME_PATTERN.exec(dateTime);
  if (match === null) return null;
  const [, year, month, day, time] = match;
  const milliseconds = subseconds.replace(/\D/g, "").padEnd(3, "0").slice(0, 3);
  const localDateTime = `${year}-${month}-${day}T${time}.${milliseconds}`;
  if (!localDateTimeSchema.safeParse(localDateTime).success) return null;
  return OFFSET_PATTERN.test(offset)
    ? `${localDateTime}${offset}`
    : formatLocalDateTime(new Date(localDateTime));
}

/** The inverse of `parseExifDate`. */
export function createDateFields(capturedAt: string): ExifField[] {
  const [date, time, suffix] = capturedAt.split(/[T.]/);
  const dateTime = `${date.replace(/-/g, ":")} ${time}`;
  return [
    createTextField(DATE_TIME_ORIGINAL_ID, dateTime),
    createTextField(SUB_SEC_TIME_ORIGINAL_ID, suffix.slice(0, 3)),
    createTextField(OFFSET_TIME_ORIGINAL_ID, suffix.slice(3)),
  ];
}
