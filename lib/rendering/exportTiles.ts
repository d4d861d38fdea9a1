import type { SkRect } from "@shopify/react-native-skia";

import type { Matrix3 } from "../imaging/orientation";
import type { Size } from "../imaging/size";

/** No texture of an export is larger than this, which every GPU supports. */
export const TILE_SIDE = 1024;

export interface ExportTile {
  outputRect: SkRect;
  /** The source pixels under `outputRect` and within the downscale filter's radius. */
  sourceRect: SkRect;
  /** Maps coordinates relative to `sourceRect` to those of the whole output. */
  matrix: Matrix3;
}

/** The extent of a tile along one axis. */
interface Span {
  outputStart: number;
  outputLength: number;
  sourceStart: number;
  sourceLength: number;
}

function splitAxis(sourceLength: number, outputLength: number): Span[] {
  "worklet";
  const ratio = sourceLength / outputLength;
  const margin = (ratio - 1) / 2;
  // Rounding outward adds up to one source pixel at each end.
  const usableLength = ratio === 1 ? TILE_SIDE : TILE_SIDE - 2 * (margin + 1);
  const stride = Math.max(1, Math.floor(usableLength / ratio));
  const spans: Span[] = [];
  for (let start = 0; start < outputLength; start += stride) {
    const end = Math.min(start + stride, outputLength);
    const sourceStart = Math.max(Math.floor(start * ratio - margin), 0);
    const sourceEnd = Math.min(Math.ceil(end * ratio + margin), sourceLength);
    spans.push({
      outputStart: start,
      outputLength: end - start,
      sourceStart,
      sourceLength: Math.min(sourceEnd - sourceStart, TILE_SIDE),
    });
  }
  return spans;
}

/** Returns tiles that scale `cropRect` to `outputSize` and cover every output pixel once. */
export function getExportTiles(
  cropRect: SkRect,
  outputSize: Size,
): ExportTile[] {
  "worklet";
  const scaleX = outputSize.width / cropRect.width;
  const scaleY = outputSize.height / cropRect.height;
  const columns = splitAxis(cropRect.width, outputSize.width);
  return splitAxis(cropRect.height, outputSize.height).flatMap((row) =>
    columns.map((column) => ({
      outputRect: {
        x: column.outputStart,
        y: row.outputStart,
        width: column.outputLength,
        height: row.outputLength,
      },
      sourceRect: {
        x: cropRect.x + column.sourceStart,
        y: cropRect.y + row.sourceStart,
        width: column.sourceLength,
        height: row.sourceLength,
      },
      matrix: [
        [scaleX, 0, column.sourceStart * scaleX],
        [0, scaleY, row.sourceStart * scaleY],
        [0, 0, 1],
      ].flat(),
    })),
  );
}
