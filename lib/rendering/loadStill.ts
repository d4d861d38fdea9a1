import { Dimensions } from "react-native";

import { ASPECT_RATIO_VALUES, type AspectRatio } from "../imaging/aspectRatio";
import type { FileStore, FileUri } from "../storage/fileStore";
import type { Still, StillRunner } from "./renderStill";

/** Skia renders a picture shader, which `copySourceRegion` uses, at 2048×2048 or less. */
const MAXIMUM_LONG_EDGE = 2048;

export interface StillServices {
  fileStore: FileStore;
  stillRunner: StillRunner;
}

/** Returns the height in pixels of a 3:4 photo as wide as the upright window. */
function getScreenLongEdge(): number {
  const { width, height, scale } = Dimensions.get("window");
  return Math.ceil(
    (Math.min(width, height) * scale) / ASPECT_RATIO_VALUES["3:4"],
  );
}

/** Decodes the file at `uri` at the screen's size. The caller passes the result to `disposeStill`. */
export async function loadStill(
  uri: FileUri,
  aspectRatio: AspectRatio | null,
  { fileStore, stillRunner }: StillServices,
): Promise<Still> {
  return stillRunner.runStill({
    sourceBytes: await fileStore.readBytes(uri),
    settings: { aspectRatio },
    maximumLongEdge: Math.min(getScreenLongEdge(), MAXIMUM_LONG_EDGE),
  });
}
