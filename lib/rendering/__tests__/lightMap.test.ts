import { applyStyle } from "../../../test/applyStyle";
import {
  createBitmap,
  createTestStyle,
  getPixel,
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
      const stepHeight = getStepHeight(
        (x) => (x % 2 === 0 ? 143 : 113),
        clarity,
      );

      expect(Math.abs(stepHeight - expected)).toBeLessThanOrEqual(3);
    },
  );

  it("leaves a strong edge unchanged", () => {
    const stepHeight = getStepHeight((x) => (x < 80 ? 50 : 190), 0.5);

    expect(Math.abs(stepHeight - 140)).toBeLessThanOrEqual(3);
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
