import type { TFunction } from "i18next";

import { formatLocalDate } from "../localTime";

/** Names the local day of `date`. Only a day of another year than `now` shows its year. */
export function formatDay(t: TFunction, date: Date, now: Date): string {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (formatLocalDate(date) === formatLocalDate(now)) return t("detail.today");
  if (formatLocalDate(date) === formatLocalDate(yesterday))
    return t("detail.yesterday");
  return t(
    date.getFullYear() === now.getFullYear() ? "gallery.day" : "detail.date",
    { date },
  );
}
