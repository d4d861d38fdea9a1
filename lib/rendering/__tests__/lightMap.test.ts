import { randomLcg, randomNormal } from "d3-random";
import { standardDeviation } from "simple-statistics";

import { applyStyle } from "../../../test/applyStyle";
import {
  createBitmap,
  createTestStyle,
  getPixel,
  listPixels,
} from "../../../test/imageFixtures";

function createGrayImage(getCode: (x: number, y: number) => number) {
  return createBitmap({ width: 160, height: 32 }, (x, y) => {
    const code = getCode(x, y);
    return [code, code, code];
  });
}

describe("clarity", () => {
  function getStepHeight(getCode: (x: number) => number, clarity: number) {
    const output = applyStyle(
      createGrayImage(getCode),
      createTestStyle({ clarity }),
    );
    return getPixel(output, 80, 16)[1] - getPixel(output, 79, 16)[1];
  }

  it.each([
    { clarity: 0.5, expected: 45 },
    { clarity: -0.3, expected: 21 },
  ])(
    "of $clarity turns a texture of 30 codes into $expected",
    ({ clarity, expected }) => {
      const stepHeight = getStepHeight((x) => (x % 4 < 2 ? 143 : 113), clarity);

      expect(Math.abs(stepHeight - expected)).toBeLessThanOrEqual(3);
    },
  );

  it("leaves a strong edge unchanged", () => {
    const stepHeight = getStepHeight((x) => (x < 80 ? 50 : 190), 0.5);

    expect(Math.abs(stepHeight - 140)).toBeLessThanOrEqual(3);
  });
});

describe("in lifted shadows", () => {
  const style = createTestStyle({
    contrast: 0.3,
    clarity: 0.45,
    correction: { maximumStops: 1, hazeRemoval: 0 },
  });

  /** Returns the factor by which `style` scales random texture around code 60. */
  function measureTextureGain(deviation: number) {
    const getCode = randomNormal.source(randomLcg(1))(60, deviation);
    const source = createGrayImage((_, y) => (y < 24 ? getCode() : 140));
    const [sourceDeviation, outputDeviation] = [
      source,
      applyStyle(source, style),
    ].map((bitmap) =>
      standardDeviation(
        listPixels(bitmap)
          .slice(0, 12 * bitmap.width)
          .flat(),
      ),
    );
    return outputDeviation / sourceDeviation;
  }

  it("noise of 4 codes keeps its amplitude", () => {
    expect(Math.abs(measureTextureGain(4) - 1)).toBeLessThan(0.2);
  });

  it("texture of 20 codes gains contrast", () => {
    expect(measureTextureGain(20)).toBeGreaterThan(1.5);
  });

  it("noise reduction leaves no halo beside a bright edge", () => {
    const output = applyStyle(
      createGrayImage((x) => (x < 80 ? 30 : 160)),
      { ...style, clarity: 0 },
    );

    const codes = listPixels(output).slice(60, 80).flat();

    expect(Math.max(...codes) - Math.min(...codes)).toBeLessThanOrEqual(3);
  });
});

describe("glow", () => {
  const style = createTestStyle({ glow: { strength: 0.5, tint: [1, 0, 0] } });
  const lampOutput = applyStyle(
    createGrayImage((x, y) => (Math.hypot(x - 40, y - 16) < 4 ? 255 : 0)),
    style,
  );

  it("spreads its tint beside a lamp", () => {
    const [red, green] = getPixel(lampOutput, 45, 16);

    expect(red - green).toBeGreaterThan(40);
  });

  it("leaves distant shadows black", () => {
    expect(getPixel(lampOutput, 70, 16)).toEqual([0, 0, 0]);
  });

  it("is faint beside a white sky", () => {
    const output = applyStyle(
      createGrayImage((x) => (x < 80 ? 255 : 0)),
      style,
    );

    expect(getPixel(output, 81, 16)[0]).toBeLessThan(18);
  });
});
