import {
  ClipOp,
  FilterMode,
  Skia,
  type SkCanvas,
  type SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import {
  getCoverMatrix,
  swapsDimensions,
  type Matrix3,
  type OrientedImage,
} from "../imaging/orientation";
import { createImageShader } from "../imaging/shaders";
import { getBounds } from "../imaging/size";
import { readOpaquePixels } from "../imaging/skiaFactories";

export const CLASSIFIER_INPUT_SIDE = 224;

export const CLASSIFIER_INPUT_SIZE = {
  width: CLASSIFIER_INPUT_SIDE,
  height: CLASSIFIER_INPUT_SIDE,
};

/** The highest ratio of long edge to short edge in the training photos. */
const MAXIMUM_ASPECT_RATIO = 3 / 2;

/** The width, in source pixels, that one bilinear sample averages. */
const BILINEAR_SAMPLE_WIDTH = 2;

/**
 * Returns the matrix that stretches the upright image to the square input. An
 * image longer than `MAXIMUM_ASPECT_RATIO` is cropped to its center first.
 */
function getStretchMatrix(source: OrientedImage): Matrix3 {
  "worklet";
  const { image, orientation } = source;
  const aspectRatio = Math.min(
    Math.max(image.width() / image.height(), 1 / MAXIMUM_ASPECT_RATIO),
    MAXIMUM_ASPECT_RATIO,
  );
  const uprightAspectRatio = swapsDimensions(orientation)
    ? 1 / aspectRatio
    : aspectRatio;
  const coverMatrix = getCoverMatrix(source, {
    width: CLASSIFIER_INPUT_SIDE * uprightAspectRatio,
    height: CLASSIFIER_INPUT_SIDE,
  });
  // Dividing the first row scales the output's x axis.
  return coverMatrix.map((value, index) =>
    index < 3 ? value / uprightAspectRatio : value,
  );
}

/**
 * Draws the mean of a grid of sub-pixel offsets, which is a box filter. A
 * camera frame has no mipmaps, so a single bilinear draw would alias.
 */
function drawSupersampledImage(canvas: SkCanvas, source: OrientedImage): void {
  "worklet";
  const { image } = source;
  const downscaleFactor =
    Math.min(image.width(), image.height()) / CLASSIFIER_INPUT_SIDE;
  const gridSide = Math.ceil(downscaleFactor / BILINEAR_SAMPLE_WIDTH);
  runWithDisposal((deferDisposal) => {
    const shader = deferDisposal(
      createImageShader(image, getStretchMatrix(source), FilterMode.Linear),
    );
    const paint = deferDisposal(Skia.Paint());
    paint.setShader(shader);
    for (let index = 0; index < gridSide * gridSide; index++) {
      const column = index % gridSide;
      const row = Math.floor(index / gridSide);
      // An alpha of 1/n on the nth draw leaves the mean of the first n draws.
      paint.setAlphaf(1 / (index + 1));
      canvas.save();
      canvas.clipRect(
        getBounds(CLASSIFIER_INPUT_SIZE),
        ClipOp.Intersect,
        false,
      );
      canvas.translate(
        (column + 0.5) / gridSide - 0.5,
        (row + 0.5) / gridSide - 0.5,
      );
      canvas.drawPaint(paint);
      canvas.restore();
    }
  });
}

/**
 * Returns `source`, upright and stretched to 224×224, as RGBA bytes. It overwrites
 * the top left corner of `surface`, which must be on the GPU for a camera frame.
 */
export function readClassifierPixels(
  surface: SkSurface,
  source: OrientedImage,
): Uint8Array {
  "worklet";
  const canvas = surface.getCanvas();
  drawSupersampledImage(canvas, source);
  return readOpaquePixels(canvas, CLASSIFIER_INPUT_SIZE);
}

/** Converts RGBA pixels to the packed RGB bytes that the model takes. */
export function removeAlphaChannel(rgbaPixels: Uint8Array): Uint8Array {
  const pixelCount = rgbaPixels.length / 4;
  const rgbBytes = new Uint8Array(pixelCount * 3);
  for (let index = 0; index < pixelCount; index++) {
    rgbBytes[index * 3] = rgbaPixels[index * 4];
    rgbBytes[index * 3 + 1] = rgbaPixels[index * 4 + 1];
    rgbBytes[index * 3 + 2] = rgbaPixels[index * 4 + 2];
  }
  return rgbBytes;
}
