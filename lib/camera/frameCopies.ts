import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";

import { CLASSIFIER_INPUT_SIZE } from "../detection/classifierInput";
import { getCropRect, type AspectRatio } from "../imaging/aspectRatio";
import { runWithDisposal } from "../imaging/disposal";
import { getBounds, type Size } from "../imaging/size";
import { getSkiaSize } from "../imaging/skiaFactories";
import type { SnapshotSurface } from "../imaging/snapshotSurface";

const BACKDROP_BLUR_SIGMA = 4;
/** Blending with the previous backdrop smooths its steps at the detection rate. */
const BACKDROP_OPACITY = 0.5;
const THUMBNAIL_JPEG_QUALITY = 80;

/** Stretches the centered crop of `image` from (0, 0) to `size`. */
function drawCrop(
  canvas: SkCanvas,
  image: SkImage,
  aspectRatio: AspectRatio | null,
  size: Size,
): void {
  "worklet";
  canvas.drawImageRectOptions(
    image,
    getCropRect(getSkiaSize(image), aspectRatio),
    getBounds(size),
    FilterMode.Linear,
    MipmapMode.None,
  );
}

/** Draws a tiny blurred copy of `styledFrame`, which the screen scales up. */
export function drawBackdrop(surface: SkSurface, styledFrame: SkImage): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const canvas = surface.getCanvas();
    const layerPaint = deferDisposal(Skia.Paint());
    layerPaint.setAlphaf(BACKDROP_OPACITY);
    layerPaint.setImageFilter(
      deferDisposal(
        Skia.ImageFilter.MakeBlur(
          BACKDROP_BLUR_SIGMA,
          BACKDROP_BLUR_SIGMA,
          TileMode.Clamp,
        ),
      ),
    );
    const { width, height } = getSkiaSize(surface);
    // Native `saveLayer` reads a plain object's rectangle after freeing it.
    const bounds = deferDisposal(Skia.XYWHRect(0, 0, width, height));
    // The layer makes the blur run on the tiny copy instead of on the frame.
    // Without `bounds`, the blur would make the edges transparent.
    canvas.saveLayer(layerPaint, bounds);
    try {
      drawCrop(canvas, styledFrame, null, { width, height });
    } finally {
      canvas.restore();
    }
  });
}

/** Returns the center of `styledFrame` as a data URI, using the surface of a `FrameOutput`. */
export function encodeShotThumbnail(
  surface: SkSurface,
  styledFrame: SkImage,
  snapshotSurface: SnapshotSurface,
): string {
  "worklet";
  const bounds = getBounds(CLASSIFIER_INPUT_SIZE);
  drawCrop(surface.getCanvas(), styledFrame, "1:1", bounds);
  const base64 = runWithDisposal((deferDisposal) =>
    deferDisposal(snapshotSurface(surface, bounds)).encodeToBase64(
      ImageFormat.JPEG,
      THUMBNAIL_JPEG_QUALITY,
    ),
  );
  return `data:image/jpeg;base64,${base64}`;
}
