import { convertRgbToOklab, type Oklab } from "culori";

import type { Rgb } from "../../../test/imageFixtures";

export function convertToOklab([red, green, blue]: Rgb): Oklab {
  return convertRgbToOklab({ r: red / 255, g: green / 255, b: blue / 255 });
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getDeviation(values: number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

export function getCorrelation(first: number[], second: number[]): number {
  const products = first.map((value, index) => value * second[index]);
  const covariance = getMean(products) - getMean(first) * getMean(second);
  return covariance / (getDeviation(first) * getDeviation(second));
}
