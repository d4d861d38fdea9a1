import { rgb } from "culori";

import { createBitmap, type Rgb } from "../../../test/imageFixtures";
import { measureImage } from "../measureImage";

/** Horizontal bands from the top: CSS colors and the percentage of the frame that each covers. */
export type Bands = Record<string, number>;

export function createChart(bands: Bands) {
  const rows = Object.entries(bands).flatMap(([color, percentage]) => {
    const { r, g, b } = rgb(color)!;
    return new Array<Rgb>(percentage).fill([255 * r, 255 * g, 255 * b]);
  });
  return createBitmap({ width: 24, height: 100 }, (_, y) => rows[y]);
}

export function measureChart(bands: Bands) {
  const chart = createChart(bands);
  return measureImage(chart.pixels, chart);
}
