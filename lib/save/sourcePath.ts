import type { PhotoSource } from "../catalog/photoSources";
import type { DocumentPath } from "../storage/fileStore";

/** Holds each frame from its capture until its photo is saved or discarded. */
export const SOURCE_DIRECTORY = "sources";

interface FrameIdentity {
  id: string;
  captureId: string;
  createdAt: string;
  source: PhotoSource;
}

/** Encodes the identity in the name, for `recoverJobs` to use if no job was stored. */
export function getSourcePath({
  id,
  captureId,
  createdAt,
  source,
}: FrameIdentity): DocumentPath {
  return `${SOURCE_DIRECTORY}/${id}.${captureId}.${Date.parse(createdAt)}.${source}.jpg`;
}

/** A name of format version 1, `<id>.jpg`, gives a camera frame taken at `now`. */
export function parseSourcePath(path: DocumentPath, now: Date): FrameIdentity {
  const [id, captureId = id, timeMs, source = "camera"] = path
    .slice(SOURCE_DIRECTORY.length + 1, -".jpg".length)
    .split(".");
  const time = timeMs === undefined ? now : new Date(Number(timeMs));
  return {
    id,
    captureId,
    createdAt: time.toISOString(),
    source: source as PhotoSource,
  };
}
