import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { createReader } from "exifreader/core";
import { allFormats } from "exifreader/formats";
import { xmp } from "exifreader/groups";

import { parseExifDate } from "./exifDate";

/** In order of preference. */
const DATE_PROPERTY_NAMES = ["DateTimeOriginal", "DateCreated", "CreateDate"];

/** XMP allows a time without seconds, subseconds or an offset. */
const DATE_TIME_PATTERN = /^(.{10}T\d\d:\d\d)(:\d\d)?(\.\d+)?(.*)$/;

const reader = createReader({
  formats: allFormats,
  groups: [xmp],
  // Hermes has no DOMParser. Without `onError`, malformed XML can loop forever.
  domParser: new DOMParser({ onError: onErrorStopParsing }),
});

function parseXmpDate(value = ""): string | null {
  const match = DATE_TIME_PATTERN.exec(value.trim());
  if (match === null) return null;
  const [, dateTime, seconds = ":00", subseconds, offset] = match;
  return parseExifDate(
    dateTime + seconds,
    subseconds,
    offset === "Z" ? "+00:00" : offset,
  );
}

/** Returns the capture date in the XMP packet of a file, as `parseExifDate` does. */
export async function readXmpDate(bytes: Uint8Array): Promise<string | null> {
  const groups = await reader.load(bytes).catch(() => null);
  const dates = DATE_PROPERTY_NAMES.map((name) =>
    parseXmpDate(groups?.xmp?.[name]?.description),
  );
  return dates.find((date) => date !== null) ?? null;
}
