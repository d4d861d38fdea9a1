import * as statistics from "simple-statistics";

import { prepareDrawing } from "../../../test/applyStyle";
import type { Bitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createTestStyle,
  decodeBitmap,
  encodeBitmap,
  listPixels,
  renderBitmap,
  type Rgb,
} from "../../../test/imageFixtures";
import { drawStyledImage } from "../drawStyledImage";
import { convertToOklab, getCorrelation } from "./measurements";

const style = createTestStyle();

/** Renders the bottom right square of a flat photo, by default one of 12 MP. */
function renderCrop({
  color = [128, 128, 128] as Rgb,
  grain = 0.9,
  grainSeed = 0.5,
  shortEdge = 3024,
  cropSide = 96,
} = {}) {
  const outputSize = { width: shortEdge, height: (shortEdge * 4) / 3 };
  const { framedImage, styling } = prepareDrawing(
    createBitmap({ width: 1, height: 1 }, () => color),
    { ...style, grain },
  );
  return renderBitmap({ width: cropSide, height: cropSide }, (canvas) => {
    canvas.translate(cropSide - outputSize.width, cropSide - outputSize.height);
    drawStyledImage(
      canvas,
      { ...framedImage, outputSize },
      { ...styling, grainSeed },
    );
  });
}

function listLightness(bitmap: Bitmap) {
  return listPixels(bitmap).map((color) => convertToOklab(color).l);
}

function measureGrain(bitmap: Bitmap) {
  return statistics.standardDeviation(listLightness(bitmap));
}

describe("grain", () => {
  it.each([
    { grain: 0.2, expected: 0.004 },
    { grain: 0.5, expected: 0.01 },
    { grain: 0.9, expected: 0.018 },
  ])(
    "of $grain has a deviation of $expected in L at middle gray",
    ({ grain, expected }) => {
      const ratio = measureGrain(renderCrop({ grain })) / expected;

      expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
    },
  );

  it("shifts the mean lightness by less than 0.002", () => {
    const shift =
      statistics.mean(listLightness(renderCrop())) -
      statistics.mean(listLightness(renderCrop({ grain: 0 })));

    expect(Math.abs(shift)).toBeLessThan(0.002);
  });

  it("adds no color noise to skin", () => {
    const colors = listPixels(renderCrop({ color: [160, 126, 86] })).map(
      convertToOklab,
    );

    expect(statistics.standardDeviation(colors.map(({ a }) => a))).toBeLessThan(
      0.001,
    );
    expect(statistics.standardDeviation(colors.map(({ b }) => b))).toBeLessThan(
      0.001,
    );
  });

  it.each([13, 242])("has at most 35%% of its peak at code %i", (code) => {
    const deviation = measureGrain(renderCrop({ color: [code, code, code] }));

    expect(deviation / measureGrain(renderCrop())).toBeLessThanOrEqual(0.35);
  });

  it("is within 20% in a 2048 px export and a full-size one reduced to 2048 px", async () => {
    const fullSize = renderCrop({ shortEdge: 3072, cropSide: 192 });
    const reduced = await decodeBitmap(
      await encodeBitmap(fullSize, (image) => image.resize(96).png()),
    );

    const ratio =
      measureGrain(reduced) / measureGrain(renderCrop({ shortEdge: 1536 }));

    expect(Math.abs(ratio - 1)).toBeLessThan(0.2);
  });

  it("fades in a thumbnail, whose pixels each cover many grains", () => {
    expect(measureGrain(renderCrop({ shortEdge: 192 }))).toBeLessThan(0.004);
  });

  it("repeats for the same seed", () => {
    expect(renderCrop({ cropSide: 16 })).toEqual(renderCrop({ cropSide: 16 }));
  });

  it("is uncorrelated between seeds", () => {
    const correlation = getCorrelation(
      listLightness(renderCrop({ grainSeed: 0 })),
      listLightness(renderCrop({ grainSeed: 0.5 })),
    );

    expect(Math.abs(correlation)).toBeLessThan(0.1);
  });

  it("is uncorrelated with its surroundings", () => {
    const cropSide = 64;
    const values = listLightness(renderCrop({ shortEdge: 999, cropSide }));
    // Offsets into the row-major values, starting beyond the size of one grain.
    const offsets = Array.from(
      { length: 4 * cropSide },
      (_, index) => 2 * cropSide + index,
    );

    const correlations = offsets.map((offset) =>
      Math.abs(getCorrelation(values.slice(offset), values.slice(0, -offset))),
    );

    expect(Math.max(...correlations)).toBeLessThan(0.08);
  });
});
