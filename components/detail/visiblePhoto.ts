import type { ReadablePaths } from "../../lib/detail/readablePaths";
import type { PhotoGroup } from "../../lib/photos/bursts";
import type { Photo } from "../../lib/photos/photo";

/** The props of a control that acts on the photo on screen. */
export interface VisiblePhoto {
  group: PhotoGroup;
  photo: Photo;
  paths: ReadablePaths;
}
