import type { SkImage, SkRect, SkSurface } from "@shopify/react-native-skia";

import {
  createQuadrantBitmap,
  createSkiaImage,
  createTestStyle,
  type Rgb,
} from "../../../test/imageFixtures";
import { isolateWorklet } from "../../../test/isolateWorklet";
import type { StyleId } from "../../catalog/styles";
import { BLANK_STATISTICS } from "../../correction/imageStatistics";
import type { OrientedImage } from "../../imaging/orientation";
import {
  drawViewfinderFrame,
  type ViewfinderSettings,
} from "../drawViewfinderFrame";
import { createViewfinderState } from "../viewfinderState";

function createSolidStyle(id: StyleId, color: Rgb) {
  return { ...createTestStyle({}, () => color), id };
}

export const IDENTITY_STYLE = createTestStyle();
export const BLACK_STYLE = createSolidStyle("ink", [0, 0, 0]);
export const GRAY_STYLE = createSolidStyle("silver", [200, 200, 200]);

const FRAME: OrientedImage = {
  image: createSkiaImage(createQuadrantBitmap()),
  orientation: "up",
  isMirrored: false,
};
const SETTINGS: ViewfinderSettings = {
  style: IDENTITY_STYLE,
  thumbnailStyles: [],
  aspectRatio: "3:4",
  hasWatermark: false,
  showsUnstyled: false,
  deviceOrientation: "up",
  isThrottled: false,
};

// The worklets run as on the UI thread, with nothing but what they capture.
const drawIsolatedFrame = isolateWorklet(drawViewfinderFrame);
const createIsolatedState = isolateWorklet(createViewfinderState);

export function snapshotSurface(surface: SkSurface, bounds?: SkRect) {
  return surface.makeImageSnapshot(bounds);
}

export function createViewfinder(frameWidth = 12) {
  const state = createIsolatedState(frameWidth);
  const drawFrame = (
    now: number,
    settings: Partial<ViewfinderSettings> = {},
    frame: Partial<OrientedImage> = {},
  ) =>
    drawIsolatedFrame(
      state,
      { ...FRAME, ...frame },
      { ...SETTINGS, ...settings },
      BLANK_STATISTICS,
      snapshotSurface,
      now,
    );
  return { state, drawFrame };
}

export function readImage(image: SkImage) {
  return {
    width: image.width(),
    height: image.height(),
    pixels: image.readPixels() as Uint8Array,
  };
}
