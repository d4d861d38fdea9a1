import type { StyleId } from "../../lib/catalog/styles";
import type { SampleName } from "../samplePhotos";

/** One rendering of a sample. Every seeded photo that repeats it shares its files. */
export interface PhotoTemplate {
  sampleName: SampleName;
  styleId: StyleId;
  /** In pixels. Set for the frames of the burst. */
  blurRadius?: number;
}

export interface TimelineEntry {
  template: PhotoTemplate;
  time: Date;
  isBurstFrame: boolean;
}

/** Without identifiable people, since the Gallery appears in the README. */
const SINGLE_TEMPLATES: PhotoTemplate[] = [
  { sampleName: "travel-3", styleId: "postcard" },
  { sampleName: "food-3", styleId: "fresh" },
  { sampleName: "street-1", styleId: "daylight" },
  { sampleName: "night-1", styleId: "neon" },
  { sampleName: "travel-2", styleId: "sand" },
  { sampleName: "food-1", styleId: "linen" },
  { sampleName: "general-1", styleId: "clear" },
  { sampleName: "street-2", styleId: "ink" },
  { sampleName: "pet-2", styleId: "sunny" },
  { sampleName: "travel-1", styleId: "horizon" },
];

/** Newest first. The sharpest frame is neither the first nor the last. */
const BURST_TEMPLATES: PhotoTemplate[] = [4, 0, 2, 6].map((blurRadius) => ({
  sampleName: "pet-1",
  styleId: "sunny",
  blurRadius,
}));
const BURST_START_INDEX = 4;

const MINIMUM_PHOTOS_PER_DAY = BURST_START_INDEX + BURST_TEMPLATES.length;
const MAXIMUM_DAY_COUNT = 2000;
const LATEST_HOUR = 19;
const MAXIMUM_INTERVAL_MS = 37 * 60 * 1000;

function getPhotoTime(index: number, photosPerDay: number, now: Date): Date {
  const daysAgo = Math.floor(index / photosPerDay);
  const midnight = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - daysAgo,
  );
  const endMs =
    daysAgo === 0 ? now.getTime() : new Date(midnight).setHours(LATEST_HOUR);
  const intervalMs = Math.min(
    MAXIMUM_INTERVAL_MS,
    (endMs - midnight.getTime()) / photosPerDay,
  );
  return new Date(endMs - (index % photosPerDay) * intervalMs);
}

/** Returns `photoCount` entries, newest first, on consecutive days up to `now`. */
export function createPhotoTimeline(
  photoCount: number,
  now: Date,
): TimelineEntry[] {
  const photosPerDay = Math.max(
    MINIMUM_PHOTOS_PER_DAY,
    Math.ceil(photoCount / MAXIMUM_DAY_COUNT),
  );
  const burstTimeMs = getPhotoTime(
    BURST_START_INDEX,
    photosPerDay,
    now,
  ).getTime();
  return Array.from({ length: photoCount }, (_, index) => {
    const frameIndex = index - BURST_START_INDEX;
    if (frameIndex in BURST_TEMPLATES) {
      return {
        template: BURST_TEMPLATES[frameIndex],
        time: new Date(burstTimeMs - frameIndex),
        isBurstFrame: true,
      };
    }
    const singleIndex = frameIndex < 0 ? index : index - BURST_TEMPLATES.length;
    return {
      template: SINGLE_TEMPLATES[singleIndex % SINGLE_TEMPLATES.length],
      time: getPhotoTime(index, photosPerDay, now),
      isBurstFrame: false,
    };
  });
}
