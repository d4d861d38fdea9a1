import type { PhotoGroup } from "./bursts";

export const COLUMN_COUNT = 3;

export interface GalleryRow {
  key: string;
  kind: "dayHeader" | "tiles";
  /** All groups of the day for a header, and at most `COLUMN_COUNT` otherwise. */
  groups: PhotoGroup[];
}

/** Returns the local midnight before `dateTime`. Both are ISO strings in UTC. */
function getDayStart(dateTime: string): string {
  const date = new Date(dateTime);
  date.setHours(0, 0, 0, 0);
  return date.toISOString();
}

/** Lays out `groups`, which are newest first, under one header for each local day. */
export function getGalleryRows(groups: PhotoGroup[]): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let dayStart: string | undefined;
  let dayGroups: PhotoGroup[] = [];
  for (const group of groups) {
    // Comparing strings avoids a `Date` for each photo.
    if (dayStart === undefined || group.cover.createdAt < dayStart) {
      dayStart = getDayStart(group.cover.createdAt);
      dayGroups = [];
      rows.push({ key: dayStart, kind: "dayHeader", groups: dayGroups });
    }
    if (dayGroups.length % COLUMN_COUNT === 0) {
      const key = `${dayStart}/${dayGroups.length}`;
      rows.push({ key, kind: "tiles", groups: [] });
    }
    dayGroups.push(group);
    rows[rows.length - 1].groups.push(group);
  }
  return rows;
}
