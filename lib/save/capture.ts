import type { PhotoSource } from "../catalog/photoSources";
import type { RenderSettings } from "../catalog/renderSettings";
import type { FileUri } from "../storage/fileStore";

/** One press of the shutter or of Save. It counts once against a daily limit. */
export interface Capture {
  /** Also the id of its first photo, and the `burstId` if it has several. */
  id: string;
  source: PhotoSource;
  renderSettings: RenderSettings;
  pressedAt: Date;
  /** The file that an import was copied from, which identifies a repeated Save. */
  importedUri?: FileUri;
  /** Set if the source is a downscaled copy, which is not kept as an original. */
  isDownscaled?: boolean;
  /** Set to replace the style with the free style of the scene detected in each frame. */
  needsDetection?: boolean;
}
