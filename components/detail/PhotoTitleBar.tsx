import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatLocalDate } from "../../lib/localTime";
import type { Photo } from "../../lib/photos/photo";
import { TitleBar } from "../ui/TitleBar";

function getRelativeDay(date: Date, now: Date): "today" | "yesterday" | "date" {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (formatLocalDate(date) === formatLocalDate(now)) return "today";
  return formatLocalDate(date) === formatLocalDate(yesterday)
    ? "yesterday"
    : "date";
}

export function PhotoTitleBar({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const [now] = useState(() => new Date());
  const date = new Date(photo.createdAt);
  return (
    <TitleBar
      title={t(`detail.${getRelativeDay(date, now)}`, { date })}
      subtitle={t("detail.time", { date })}
    />
  );
}
