export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the offset of the device's time zone at `time`, which is positive east of UTC. */
export function getUtcOffsetMs(time: Date): number {
  return -time.getTimezoneOffset() * MINUTE_MS;
}

/** Returns `YYYY-MM-DDTHH:mm:ss.sss±HH:mm` in the device's time zone. */
export function formatLocalDateTime(time: Date): string {
  const offsetMs = getUtcOffsetMs(time);
  const dateTime = new Date(time.getTime() + offsetMs)
    .toISOString()
    .slice(0, -"Z".length);
  const offset = new Date(Math.abs(offsetMs))
    .toISOString()
    .slice("YYYY-MM-DDT".length, "YYYY-MM-DDTHH:mm".length);
  return `${dateTime}${offsetMs < 0 ? "-" : "+"}${offset}`;
}

/** Returns `YYYY-MM-DD` in the device's time zone, whatever its calendar and digits. */
export function formatLocalDate(time: Date): string {
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

/** Ignores the offset of the ISO string `dateTime`, so it formats as it was written. */
export function parseAsLocalTime(dateTime: string): Date {
  return new Date(dateTime.slice(0, "YYYY-MM-DDTHH:mm:ss".length));
}
