import sharp from "sharp";

import { createInlineExportRunner } from "../../../dev/inlineExportRunner";
import { applyStyle } from "../../../test/applyStyle";
import { readBitmap, type Bitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createTestStyle,
  decodeBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
} from "../../../test/imageFixtures";
import type { ExportRequest } from "../exportRunner";
import { TILE_SIDE } from "../exportTiles";
import { getMeanDistance } from "./measurements";

const runner = createInlineExportRunner();
const STYLE = createTestStyle({
  correction: {},
  clarity: 0.6,
  vignette: 0.7,
  glow: { strength: 0.5, tint: [1, 0.5, 0] },
});

async function exportBitmap(
  source: Bitmap,
  options: Partial<ExportRequest> = {},
) {
  const { styled } = await runner.runExport({
    sourceBytes: await encodeBitmap(source, (image) => image.png()),
    settings: { aspectRatio: null },
    style: STYLE,
    maximumLongEdge: null,
    hasWatermark: false,
    grainSeed: 0.5,
    measuresSharpness: false,
    ...options,
  });
  return decodeBitmap(styled.bytes);
}

/** Returns a dim and hazy photo, stretched to the given size. */
function readFlawedPhoto(width: number, height: number) {
  return readBitmap(
    sharp("dev/sample-photos/travel-1.jpg")
      .resize(width, height, { fit: "fill" })
      .linear(0.55, 20),
  );
}

describe("a corrected export", () => {
  it("at 2048 px matches a full-size one that is reduced to 2048 px", async () => {
    const source = await readFlawedPhoto(4096, 16);
    const strip = createBitmap({ width: 4096, height: 16 }, (x) =>
      getPixel(source, x, 6),
    );
    const reduceBitmap = async (bitmap: Bitmap) =>
      decodeBitmap(
        await encodeBitmap(bitmap, (image) => image.resize(2048).png()),
      );
    const expected = await reduceBitmap(await exportBitmap(strip));

    const output = await exportBitmap(strip, { maximumLongEdge: 2048 });

    expect(getMeanDistance(output, await reduceBitmap(strip))).toBeGreaterThan(
      0.03,
    );
    expect(getMeanDistance(output, expected)).toBeLessThan(0.004);
  });

  it("has no seam where a lamp and a dark area end at a tile's edge", async () => {
    const source = createBitmap({ width: TILE_SIDE + 200, height: 8 }, (x) => {
      const code = x >= TILE_SIDE ? 90 : x >= TILE_SIDE - 16 ? 255 : 30;
      return [code, code, code];
    });
    const expected = applyStyle(source, STYLE);

    const output = await exportBitmap(source);

    const errors = [-40, -20, 4, 20, 150].map((offset) =>
      getColorError(
        getPixel(output, TILE_SIDE + offset, 4),
        getPixel(expected, TILE_SIDE + offset, 4),
      ),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(4);
  });
});

describe("an aspect ratio", () => {
  it.each([
    { aspectRatio: "1:1", maximumLongEdge: null, expected: [48, 48] },
    { aspectRatio: "9:16", maximumLongEdge: null, expected: [64, 36] },
    { aspectRatio: "1:1", maximumLongEdge: 32, expected: [32, 32] },
  ] as const)(
    "of $aspectRatio limited to $maximumLongEdge turns 64×48 into $expected",
    async ({ aspectRatio, maximumLongEdge, expected }) => {
      const output = await exportBitmap(await readFlawedPhoto(64, 48), {
        settings: { aspectRatio },
        maximumLongEdge,
      });

      expect([output.width, output.height]).toEqual(expected);
    },
  );

  it("gives the correction, vignette and watermark of a source that was already cropped", async () => {
    const square = await readFlawedPhoto(64, 64);
    const padded = createBitmap({ width: 64, height: 96 }, (x, y) =>
      y >= 16 && y < 80 ? getPixel(square, x, y - 16) : [255, 255, 255],
    );

    const output = await exportBitmap(padded, {
      settings: { aspectRatio: "1:1" },
      hasWatermark: true,
    });

    expect(
      getMeanDistance(
        output,
        await exportBitmap(square, { hasWatermark: true }),
      ),
    ).toBe(0);
  });
});
