import { formatLocalDate } from "../localTime";
import type { PhotoGroup } from "./bursts";

export const COLUMN_COUNT = 3;

export interface GalleryRow {
  key: string;
  kind: "dayHeader" | "tiles";
  /** All groups of the day for a header, and at most `COLUMN_COUNT` otherwise. */
  groups: PhotoGroup[];
}

/** Lays out `groups`, which are newest first, under one header for each local day. */
export function getGalleryRows(groups: PhotoGroup[]): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let header: GalleryRow | undefined;
  for (const group of groups) {
    const date = formatLocalDate(new Date(group.cover.createdAt));
    if (header?.key !== date) {
      header = { key: date, kind: "dayHeader", groups: [] };
      rows.push(header);
    }
    if (header.groups.length % COLUMN_COUNT === 0)
      rows.push({
        key: `${date}/${header.groups.length}`,
        kind: "tiles",
        groups: [],
      });
    header.groups.push(group);
    rows[rows.length - 1].groups.push(group);
  }
  return rows;
}
