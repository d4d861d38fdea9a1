import { z } from "zod";

import { PHOTO_SOURCES } from "../catalog/photoSources";
import { SCENE_IDS } from "../catalog/scenes";
import { STYLE_IDS } from "../catalog/styles";
import { ASPECT_RATIOS } from "../imaging/aspectRatio";
import { formatLocalDateTime } from "../localTime";
import { UNSTYLED_COPY_LONG_EDGE } from "../rendering/exportRunner";
import { defineRecord } from "../storage/defineRecord";
import { documentPathSchema, type DocumentPath } from "../storage/fileStore";

export const photoSchema = z.object({
  id: z.string(),
  /** The time of the press, in UTC. It orders the gallery. */
  createdAt: z.iso.datetime(),
  /** The local time of the exposure, with its UTC offset. For an import it can precede `createdAt`. */
  capturedAt: z.iso.datetime({ offset: true }),
  source: z.enum(PHOTO_SOURCES),
  sceneId: z.enum(SCENE_IDS),
  styleId: z.enum(STYLE_IDS),
  /** The crop of the styled file. Null if it shows the whole source. */
  aspectRatio: z.enum(ASPECT_RATIOS).nullable(),
  burstId: z.string().nullable(),
  styledPath: documentPathSchema,
  originalPath: documentPathSchema.nullable(),
  unstyledPreviewPath: documentPathSchema,
  thumbPath: documentPathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  watermarked: z.boolean(),
  /** Comparable only between the frames of one burst. Null if not measured. */
  sharpness: z.number().nullable(),
  /** Whether the app has added the styled file to the device library. */
  isInLibrary: z.boolean(),
});

export const photoRecord = defineRecord({
  schema: photoSchema,
  version: 2,
  migrations: {
    1: (photo: { createdAt: string }) => ({
      ...photo,
      capturedAt: formatLocalDateTime(new Date(photo.createdAt)),
      aspectRatio: null,
      sharpness: null,
      isInLibrary: false,
    }),
  },
});

export type Photo = z.infer<typeof photoSchema>;

export type PhotoIdentity = Pick<Photo, "id" | "createdAt">;

type PhotoPaths = Record<
  "styledPath" | "originalPath" | "unstyledPreviewPath" | "thumbPath",
  DocumentPath
>;

export const PHOTO_KEY_PREFIX = "scenetone/photo/";

/** Keys sort by time, so the newest photo is found without reading the others. */
export function getPhotoKey({ id, createdAt }: PhotoIdentity): string {
  return `${PHOTO_KEY_PREFIX}${createdAt}/${id}`;
}

/** Returns the path of every file that the photo with `photoId` can have. */
export function getPhotoPaths(photoId: string): PhotoPaths {
  return {
    styledPath: `photos/Scenetone-${photoId}.jpg`,
    originalPath: `originals/Scenetone-${photoId}-original.jpg`,
    unstyledPreviewPath: `previews/${photoId}.jpg`,
    thumbPath: `thumbnails/${photoId}.jpg`,
  };
}

/** Returns the path of the best unstyled version of `photo`. */
export function getUnstyledPath(photo: Photo): DocumentPath {
  return photo.originalPath ?? photo.unstyledPreviewPath;
}

/** Whether the file at `getUnstyledPath` is smaller than the photo's source was. */
export function isUnstyledFileDownscaled(photo: Photo): boolean {
  return (
    photo.originalPath === null &&
    Math.max(photo.width, photo.height) >= UNSTYLED_COPY_LONG_EDGE
  );
}
