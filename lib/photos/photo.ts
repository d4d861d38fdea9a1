import { z } from "zod";

import { PHOTO_SOURCES } from "../catalog/photoSources";
import { SCENE_IDS } from "../catalog/scenes";
import { STYLE_IDS } from "../catalog/styles";
import { documentPathSchema, type DocumentPath } from "../storage/fileStore";

export const photoSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  source: z.enum(PHOTO_SOURCES),
  sceneId: z.enum(SCENE_IDS),
  styleId: z.enum(STYLE_IDS),
  burstId: z.string().nullable(),
  styledPath: documentPathSchema,
  originalPath: documentPathSchema.nullable(),
  unstyledPreviewPath: documentPathSchema,
  thumbPath: documentPathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  watermarked: z.boolean(),
});

export type Photo = z.infer<typeof photoSchema>;

export type PhotoIdentity = Pick<Photo, "id" | "createdAt">;

type PhotoPaths = Record<
  "styledPath" | "originalPath" | "unstyledPreviewPath" | "thumbPath",
  DocumentPath
>;

export const UNSTYLED_PREVIEW_LONG_EDGE = 2048;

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
