import { randomInt, randomLcg } from "d3-random";
import sharp from "sharp";
import * as statistics from "simple-statistics";

import { readBitmap } from "../../../../test/bitmap";
import { preprocessFrame } from "../cameraFrame";
import { resampleRegion } from "../resampleRegion";

const SIZE = { width: 640, height: 480 };
const NOISE = new Uint8Array(SIZE.width * SIZE.height * 3).map(
  randomInt.source(randomLcg(1))(256),
);

function createNoiseImage() {
  return sharp(NOISE, { raw: { ...SIZE, channels: 3 } });
}

it.each([
  { left: 50, top: 30, width: 563, height: 422 },
  { left: 388, top: 144, width: 252, height: 336 },
])(
  "a $width×$height region matches the app's preprocessing",
  async (region) => {
    const actual = resampleRegion(await readBitmap(createNoiseImage()), region);
    const expected = preprocessFrame(
      await readBitmap(createNoiseImage().extract(region)),
    );
    const differences = Array.from(expected, (level, index) =>
      Math.abs(level - actual[index]),
    );
    expect(statistics.max(differences)).toBeLessThanOrEqual(1);
  },
);
