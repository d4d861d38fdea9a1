import type { DocumentPath } from "../storage/fileStore";

/** Holds each frame from its capture until its photo is saved or discarded. */
export const SOURCE_DIRECTORY = "sources";

export interface FrameIdentity {
  id: string;
  captureId: string;
  createdAt: string;
}

/** The file name holds the identity, since a full disk renames but stores no job. */
export function getSourcePath({
  id,
  captureId,
  createdAt,
}: FrameIdentity): DocumentPath {
  return `${SOURCE_DIRECTORY}/${id}.${captureId}.${Date.parse(createdAt)}.jpg`;
}

/** A name of format version 1, `<id>.jpg`, has no time and takes `now`. */
export function parseSourcePath(path: DocumentPath, now: Date): FrameIdentity {
  const [id, captureId = id, timeMs] = path
    .slice(SOURCE_DIRECTORY.length + 1, -".jpg".length)
    .split(".");
  const time = timeMs === undefined ? now : new Date(Number(timeMs));
  return { id, captureId, createdAt: time.toISOString() };
}
