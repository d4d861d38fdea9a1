import { Skia } from "@shopify/react-native-skia";
import * as statistics from "simple-statistics";

import { applyStyle } from "../../../test/applyStyle";
import type { Bitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createQuadrantBitmap,
  createTestStyle,
  decodeBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
  listPixels,
  type Rgb,
} from "../../../test/imageFixtures";
import { listLeakedObjects } from "../../../test/trackSkiaObjects";
import type { ExportRequest } from "../exportRunner";
import { TILE_SIDE } from "../exportTiles";
import {
  createExportContext,
  renderConversion,
  renderExport,
} from "../renderExport";

const context = createExportContext((data) =>
  Skia.Image.MakeImageFromEncoded(data),
);
const DEFAULTS = {
  settings: { aspectRatio: null },
  style: createTestStyle(),
  maximumLongEdge: null,
  hasWatermark: false,
  grainSeed: 0.5,
  measuresSharpness: true,
};

function encodePng(source: Bitmap) {
  return encodeBitmap(source, (image) => image.png());
}

async function exportImages(source: Bitmap, options: Partial<ExportRequest>) {
  const sourceBytes = await encodePng(source);
  return renderExport(context, { ...DEFAULTS, sourceBytes, ...options });
}

async function exportBitmap(source: Bitmap, options: Partial<ExportRequest>) {
  return decodeBitmap((await exportImages(source, options)).styled.bytes);
}

async function scaleBitmap(source: Bitmap, maximumLongEdge: number) {
  const sourceBytes = await encodePng(source);
  const request = { ...DEFAULTS, sourceBytes, maximumLongEdge };
  return decodeBitmap(renderConversion(context, request).bytes);
}

function getLargestError(actual: Bitmap, expected: Bitmap) {
  const expectedColors = listPixels(expected);
  return Math.max(
    ...listPixels(actual).map((color, index) =>
      getColorError(color, expectedColors[index]),
    ),
  );
}

function createStripes(width: number, height: number, period: number) {
  return createBitmap({ width, height }, (x, y) => {
    const code =
      128 + 100 * Math.cos((2 * Math.PI * (width > height ? x : y)) / period);
    return [code, code, code];
  });
}

describe("renderConversion", () => {
  it("scales a source down to the longest edge that a JPEG can have", async () => {
    const sourceBytes = await encodePng(
      createBitmap({ width: 66_000, height: 1 }, () => [200, 200, 200]),
    );

    const { width } = renderConversion(context, { ...DEFAULTS, sourceBytes });

    expect(width).toBe(65_500);
  });
});

describe("renderExport", () => {
  it.each([
    { source: [80, 60], maximumLongEdge: null, expected: [80, 60] },
    { source: [80, 60], maximumLongEdge: 2048, expected: [80, 60] },
    { source: [61, 81], maximumLongEdge: 40, expected: [30, 40] },
    { source: [1, 1], maximumLongEdge: 2048, expected: [1, 1] },
    { source: [9000, 1], maximumLongEdge: 100, expected: [100, 1] },
  ])(
    "exports $source limited to $maximumLongEdge at $expected",
    async ({ source: [width, height], maximumLongEdge, expected }) => {
      const output = await exportBitmap(
        createQuadrantBitmap({ width, height }),
        { maximumLongEdge, hasWatermark: true },
      );

      expect([output.width, output.height]).toEqual(expected);
    },
  );

  it.each([
    ["styled", true, true],
    ["styled", false, false],
    ["thumbnail", true, true],
    ["unstyledCopy", true, false],
  ] as const)(
    "%s for hasWatermark %s has a watermark: %s",
    async (name, hasWatermark, expected) => {
      const source = createBitmap({ width: 400, height: 40 }, () => [0, 0, 0]);

      const images = await exportImages(source, { hasWatermark });

      const output = await decodeBitmap(images[name].bytes);
      expect(getLargestError(output, source) > 100).toBe(expected);
    },
  );

  it.each(["styled", "unstyledCopy", "thumbnail"] as const)(
    "crops %s to the center",
    async (name) => {
      const getColor = (_x: number, y: number): Rgb =>
        y < 8 || y >= 24 ? [0, 0, 0] : [200, 200, 200];
      const source = createBitmap({ width: 16, height: 32 }, getColor);

      const images = await exportImages(source, {
        settings: { aspectRatio: "1:1" },
      });

      const output = await decodeBitmap(images[name].bytes);
      expect(output).toMatchObject({ width: 16, height: 16 });
      expect(Math.min(...listPixels(output).flat())).toBeGreaterThan(190);
    },
  );

  it("decodes the source once", async () => {
    const decodeImage = jest.fn(context.decodeImage);
    const sourceBytes = await encodePng(createQuadrantBitmap());

    renderExport({ ...context, decodeImage }, { ...DEFAULTS, sourceBytes });

    expect(decodeImage).toHaveBeenCalledTimes(1);
  });

  it.each([
    { width: 2 * TILE_SIDE + 8, height: 4 },
    { width: 4, height: TILE_SIDE + 8 },
  ])(
    "styles the tiles of $width×$height as one image",
    async ({ width, height }) => {
      const source = createStripes(width, height, 17);
      const style = createTestStyle({ vignette: 1 });

      const output = await exportBitmap(source, { style });

      expect(
        getLargestError(output, applyStyle(source, style)),
      ).toBeLessThanOrEqual(4);
    },
  );

  it.each([
    { width: 4032, height: 4, maximumLongEdge: 2016 },
    { width: 7, height: 4032, maximumLongEdge: 576 },
  ])(
    "downscales the tiles of $width×$height without seams",
    async ({ width, height, maximumLongEdge }) => {
      const source = createStripes(width, height, (4 * 4032) / maximumLongEdge);

      const output = await scaleBitmap(source, maximumLongEdge);

      // The stripes repeat every 4 output pixels, except in the outer JPEG blocks.
      const getColor = (offset: number) =>
        width > height
          ? getPixel(output, offset, 0)
          : getPixel(output, 0, offset);
      const errors = Array.from({ length: maximumLongEdge - 24 }, (_, index) =>
        getColorError(getColor(index + 8), getColor(index + 16)),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    },
  );

  it.each([
    { maximumLongEdge: 512, period: 2 },
    { maximumLongEdge: 256, period: 4 },
    { maximumLongEdge: 134, period: 5 },
  ])(
    "removes stripes of period $period when scaling 1008 px to $maximumLongEdge",
    async ({ maximumLongEdge, period }) => {
      const source = createStripes(1008, 8, period);

      const output = await scaleBitmap(source, maximumLongEdge);

      expect(
        statistics.standardDeviation(listPixels(output).flat()) /
          statistics.standardDeviation(listPixels(source).flat()),
      ).toBeLessThan(0.06);
    },
  );

  it("disposes every object that it creates", async () => {
    const request = {
      ...DEFAULTS,
      sourceBytes: await encodePng(createQuadrantBitmap()),
      maximumLongEdge: 32,
      hasWatermark: true,
    };

    expect(listLeakedObjects(() => renderExport(context, request))).toEqual([]);
  });
});
