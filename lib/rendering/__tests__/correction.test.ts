import { oklch } from "culori";
import sharp from "sharp";

import { applyStyle } from "../../../test/applyStyle";
import { readBitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createTestStyle,
  getColorError,
  getPixel,
  listPixels,
} from "../../../test/imageFixtures";
import type { SceneId } from "../../catalog/scenes";
import { createChart, type Bands } from "../../correction/__tests__/charts";
import { convertToOklab } from "./measurements";

const STYLE = createTestStyle({ correction: {} });

/** Returns the corrected color at the center of each band. */
function correctBands(bands: Bands, sceneId: SceneId) {
  const output = applyStyle(createChart(bands), { ...STYLE, sceneId });
  let bottom = 0;
  return Object.values(bands).map((height) => {
    bottom += height;
    return getPixel(output, 12, bottom - height / 2);
  });
}

describe("a dinner under a warm lamp", () => {
  const [lamp, window, plate, cheese] = correctBands(
    {
      white: 3,
      "#bbb": 5,
      "#e0c090": 35,
      "#e8d060": 7,
      "#7a4018": 45,
      black: 5,
    },
    "food",
  );

  it("gets a white plate", () => {
    expect(Math.max(...plate) - Math.min(...plate)).toBeLessThan(10);
  });

  it("keeps the plate bright", () => {
    expect(Math.min(...plate)).toBeGreaterThan(195);
  });

  it("keeps a clipped highlight pure white", () => {
    expect(lamp).toEqual([255, 255, 255]);
  });

  it("does not turn daylight blue", () => {
    expect(window[2] - window[0]).toBeLessThanOrEqual(1);
  });

  it("does not turn yellow food green", () => {
    expect(cheese[0] - cheese[1]).toBeGreaterThan(5);
  });
});

it("restores the blue that a strong lamp has clipped at an event", () => {
  const [, wall] = correctBands(
    { white: 2, "#c07800": 60, "#603000": 38 },
    "event",
  );

  expect(wall[2]).toBeGreaterThan(10);
});

it("turns no cheese cyan on a pizza that fills the frame", async () => {
  const isCyan = ([red, green, blue]: number[]) =>
    green > 200 && Math.min(green, blue) > red + 4;
  const pizza = await readBitmap(
    sharp("dev/sample-photos/food-2.jpg").resize(96),
  );

  const colors = listPixels(applyStyle(pizza, { ...STYLE, sceneId: "food" }));

  expect(colors.filter(isCyan).length).toBeLessThanOrEqual(
    listPixels(pizza).filter(isCyan).length,
  );
});

describe("a dim party", () => {
  const SKIN = convertToOklab([0x58, 0x3c, 0x2c]);
  const [, face, room, shadow] = correctBands(
    { white: 2, "#583c2c": 6, "#202020": 72, black: 20 },
    "event",
  );

  it("has its room raised from code 32 to above 64", () => {
    expect(room[1]).toBeGreaterThan(64);
  });

  it("keeps its blacks", () => {
    expect(shadow).toEqual([0, 0, 0]);
  });

  it("keeps the hue of a face within 4°", () => {
    expect(
      Math.abs(oklch(convertToOklab(face)).h! - oklch(SKIN).h!),
    ).toBeLessThan(4);
  });
});

it("neither clips nor reverses a gray ramp under the strongest lift", () => {
  const source = createBitmap({ width: 32, height: 30 }, (x, y) => {
    const code = y === 15 ? 8 * x : 20 + (x % 2) * 8;
    return [code, code, code];
  });

  const output = applyStyle(source, STYLE);

  const codes = [2, 5, 8, 12, 16, 21, 28].map(
    (x) => getPixel(output, x, 15)[1],
  );
  expect(codes[0]).toBeGreaterThan(16);
  expect(
    [...codes, 255].every(
      (code, index) => index === 0 || code > codes[index - 1],
    ),
  ).toBe(true);
});

it("gives a hazy landscape neutral, deep shadows", () => {
  const [, rock] = correctBands({ "#bbb": 70, "#333a44": 30 }, "travel");

  expect(getColorError(rock, [10, 10, 10])).toBeLessThan(8);
});
