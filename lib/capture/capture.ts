import type { PhotoSource } from "../photos/photo";
import type { StyleId } from "../styling/styles";

/** One press of the shutter or of Save. It counts once against a daily limit. */
export interface Capture {
  source: PhotoSource;
  /** Also determines the scene. */
  styleId: StyleId;
  /** Temporary files, one for each frame. Whoever holds the capture owns them. */
  frameUris: string[];
  isBurst: boolean;
  /** Set when restyling a reduced copy, which must not be kept as an original. */
  isReducedCopy?: boolean;
  pressedAt: Date;
}
