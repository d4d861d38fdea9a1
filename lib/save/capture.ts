import type { PhotoSource } from "../catalog/photoSources";
import type { StyleId } from "../catalog/styles";
import type { FileUri } from "../storage/fileStore";

/** One press of the shutter or of Save. It counts once against a daily limit. */
export interface Capture {
  source: PhotoSource;
  /** Also determines the scene. */
  styleId: StyleId;
  /** Temporary files, one for each frame. Whoever holds the capture owns them. */
  frameUris: FileUri[];
  isBurst: boolean;
  /** Set when restyling a reduced copy, which must not be kept as an original. */
  isReducedCopy?: boolean;
  pressedAt: Date;
}
