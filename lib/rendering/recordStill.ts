import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPicture,
  type SkRect,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import { createStretchedShader, fillWithShader } from "../imaging/shaders";
import { getBounds, type Size } from "../imaging/size";
import { createStyledShader, type LoadedStyle } from "./drawStyledImage";
import type { Still } from "./renderStill";
import { createWatermarkImage } from "./watermark";

/** Where one copy of a still is drawn, in points. */
export interface PaneLayout {
  /** The still is centered on this rectangle and scaled to cover it. */
  rect: SkRect;
  /** The visible part. It defaults to `rect`. */
  clipRect?: SkRect;
  cornerRadius?: number;
  hasWatermark?: boolean;
}

export interface LoadedPane extends PaneLayout {
  /** Null draws the still without a style or correction. */
  style: LoadedStyle | null;
}

function fillWithStill(
  canvas: SkCanvas,
  still: Still,
  outputSize: Size,
  style: LoadedStyle | null,
): void {
  // Linear sampling aliases below half of an image's size.
  const image =
    outputSize.width >= still.size.width / 2 ? still.image : still.smallImage;
  runWithDisposal((deferDisposal) => {
    let shader = deferDisposal(createStretchedShader(image, outputSize));
    if (style !== null) {
      const styling = { ...still, style, grainSeed: 0 };
      shader = deferDisposal(createStyledShader(shader, outputSize, styling));
    }
    fillWithShader(canvas, shader, getBounds(outputSize));
  });
}

function drawPane(
  canvas: SkCanvas,
  still: Still,
  { rect, clipRect = rect, cornerRadius = 0, hasWatermark, style }: LoadedPane,
  pixelRatio: number,
): void {
  const scale = Math.max(
    rect.width / still.size.width,
    rect.height / still.size.height,
  );
  // Grain, dither and the watermark are defined in output pixels.
  const outputSize = {
    width: Math.ceil(still.size.width * scale * pixelRatio),
    height: Math.ceil(still.size.height * scale * pixelRatio),
  };
  canvas.save();
  canvas.clipRRect(
    { rect: clipRect, rx: cornerRadius, ry: cornerRadius },
    ClipOp.Intersect,
    true,
  );
  canvas.translate(rect.x + rect.width / 2, rect.y + rect.height / 2);
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  canvas.translate(-outputSize.width / 2, -outputSize.height / 2);
  fillWithStill(canvas, still, outputSize, style);
  if (hasWatermark) {
    const corner = createWatermarkImage(outputSize);
    const side = corner.width();
    canvas.drawImage(corner, outputSize.width - side, outputSize.height - side);
    corner.dispose();
  }
  canvas.restore();
}

/** Returns a picture of `still` in each of `panes`, which the caller disposes. */
export function recordStill(
  still: Still,
  panes: LoadedPane[],
  pixelRatio: number,
): SkPicture {
  return runWithDisposal((deferDisposal) => {
    const recorder = deferDisposal(Skia.PictureRecorder());
    const canvas = recorder.beginRecording();
    for (const pane of panes) drawPane(canvas, still, pane, pixelRatio);
    return recorder.finishRecordingAsPicture();
  });
}
