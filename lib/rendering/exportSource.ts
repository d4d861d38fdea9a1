import {
  FilterMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkData,
  type SkImage,
  type SkRect,
  type SkSurface,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../imaging/disposal";
import { isJpegWithoutIccProfile } from "../imaging/jpegSegments";
import { fillWithShader } from "../imaging/shaders";

export interface ExportSource {
  /** Upright, in CPU memory and in the file's color space. */
  image: SkImage;
  /** False if the file may have another color space. */
  isKnownSrgb: boolean;
}

/**
 * A worklet that returns the upright image in CPU memory, or null if `data` is
 * not an image. It must not defer decoding, which would repeat for every tile.
 */
export type DecodeImage = (data: SkData) => SkImage | null;

/** The caller disposes `image`. */
export function decodeSource(
  bytes: Uint8Array,
  decodeImage: DecodeImage,
): ExportSource {
  "worklet";
  // The native fromBytes reads the whole buffer, whatever the view's bounds.
  const isPartialView = bytes.byteLength < bytes.buffer.byteLength;
  const exactBytes = isPartialView ? new Uint8Array(bytes) : bytes;
  const image = runWithDisposal((deferDisposal) =>
    decodeImage(deferDisposal(Skia.Data.fromBytes(exactBytes))),
  );
  if (image === null) {
    throw new Error(`Skia cannot decode sourceBytes of length ${bytes.length}`);
  }
  return { image, isKnownSrgb: isJpegWithoutIccProfile(bytes) };
}

/**
 * A phone's surfaces have no color space, so drawing an image onto one converts
 * nothing, and the API cannot create an sRGB surface. For such a destination a
 * picture shader renders its picture in sRGB, which does convert.
 */
function drawRegionInSrgb(
  canvas: SkCanvas,
  image: SkImage,
  rect: SkRect,
): void {
  "worklet";
  runWithDisposal((deferDisposal) => {
    const bounds = { ...rect, x: 0, y: 0 };
    const recorder = deferDisposal(Skia.PictureRecorder());
    recorder.beginRecording(bounds).drawImage(image, -rect.x, -rect.y);
    const picture = deferDisposal(recorder.finishRecordingAsPicture());
    const shader = deferDisposal(
      picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest),
    );
    fillWithShader(canvas, shader, bounds);
  });
}

/** Returns `rect` of `source` in sRGB, composited on white, using `cpuSurface`. */
export function copySourceRegion(
  cpuSurface: SkSurface,
  source: ExportSource,
  rect: SkRect,
): SkImage {
  "worklet";
  const canvas = cpuSurface.getCanvas();
  canvas.clear(Skia.Color("white"));
  if (source.isKnownSrgb) {
    canvas.drawImage(source.image, -rect.x, -rect.y);
  } else {
    drawRegionInSrgb(canvas, source.image, rect);
  }
  return cpuSurface.makeImageSnapshot({ ...rect, x: 0, y: 0 });
}
