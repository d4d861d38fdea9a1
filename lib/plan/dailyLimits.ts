import { z } from "zod";

import type { PhotoSource } from "../catalog/photoSources";

export const usageDaySchema = z.object({
  /** The local date, as `formatLocalDate` returns it. */
  date: z.iso.date(),
  captures: z.int().nonnegative(),
  imports: z.int().nonnegative(),
});

export type UsageDay = z.infer<typeof usageDaySchema>;

export const DAILY_LIMITS: Record<PhotoSource, number> = {
  camera: 10,
  import: 5,
};

export const USAGE_FIELDS = { camera: "captures", import: "imports" } as const;

export function getUsageDay(usageDays: UsageDay[], date: string): UsageDay {
  return (
    usageDays.find((day) => day.date === date) ?? {
      date,
      captures: 0,
      imports: 0,
    }
  );
}

export function getRemainingCount(
  usageDays: UsageDay[],
  source: PhotoSource,
  date: string,
): number {
  const usageDay = getUsageDay(usageDays, date);
  return Math.max(0, DAILY_LIMITS[source] - usageDay[USAGE_FIELDS[source]]);
}
