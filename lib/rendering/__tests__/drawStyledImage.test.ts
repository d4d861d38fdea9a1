import { convertRgbToLrgb } from "culori";
import * as statistics from "simple-statistics";

import { applyStyle, prepareDrawing } from "../../../test/applyStyle";
import type { Bitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createQuadrantBitmap,
  createTestStyle,
  getColorError,
  getPixel,
  getQuadrantError,
  listPixels,
  renderBitmap,
  type Rgb,
} from "../../../test/imageFixtures";
import { isolateWorklet } from "../../../test/isolateWorklet";
import { listLeakedObjects } from "../../../test/trackSkiaObjects";
import { drawStyledImage } from "../drawStyledImage";
import { compileStyleEffects } from "../styleEffects";

const SIZE = { width: 60, height: 80 };

function createGrayBitmap(code: number) {
  return createBitmap(SIZE, () => [code, code, code]);
}

describe("drawStyledImage", () => {
  it("runs in an isolated runtime", () => {
    const source = createQuadrantBitmap();
    const { framedImage, styling } = prepareDrawing(source, createTestStyle());
    const effects = isolateWorklet(compileStyleEffects)();

    const output = renderBitmap(source, (canvas) =>
      isolateWorklet(drawStyledImage)(canvas, framedImage, {
        ...styling,
        effects,
      }),
    );

    expect(getQuadrantError(output)).toBeLessThanOrEqual(2);
  });

  it("disposes every object that it creates", () => {
    const { framedImage, styling } = prepareDrawing(
      createGrayBitmap(0),
      createTestStyle(),
    );

    expect(
      listLeakedObjects(() =>
        renderBitmap(SIZE, (canvas) =>
          drawStyledImage(canvas, framedImage, styling),
        ),
      ),
    ).toEqual([]);
  });
});

describe("contrast", () => {
  it.each([
    { contrast: 1, code: 64, expected: 40 },
    { contrast: 1, code: 191, expected: 215 },
    { contrast: -1, code: 64, expected: 88 },
  ])(
    "of $contrast maps code $code to $expected",
    ({ contrast, code, expected }) => {
      const output = applyStyle(
        createGrayBitmap(code),
        createTestStyle({ contrast }),
      );

      expect(statistics.mean(listPixels(output).flat())).toBeCloseTo(
        expected,
        0,
      );
    },
  );
});

describe("the LUT", () => {
  it("is interpolated on all three axes", () => {
    const rotateChannels = ([red, green, blue]: Rgb): Rgb => [green, blue, red];
    const source = createBitmap({ width: 256, height: 1 }, (x) => [
      x,
      (x * 7) % 256,
      (x * 13) % 256,
    ]);
    const expected = listPixels(source).map(rotateChannels);

    const output = applyStyle(source, createTestStyle({}, rotateChannels));

    const errors = listPixels(output).map((color, index) =>
      getColorError(color, expected[index]),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(2);
  });
});

describe("the vignette", () => {
  const style = createTestStyle({ vignette: 1 });
  const linearizeCode = (code: number) =>
    convertRgbToLrgb({ r: code / 255, g: 0, b: 0 }).r;

  it.each([8, 40, 128, 250])(
    "removes 0.7 stops of linear light from a corner of code %i",
    (code) => {
      const { framedImage, styling } = prepareDrawing(
        createGrayBitmap(code),
        style,
      );
      const outputSize = { width: 3000, height: 4000 };

      const corner = renderBitmap({ width: 30, height: 40 }, (canvas) =>
        drawStyledImage(canvas, { ...framedImage, outputSize }, styling),
      );

      const gain =
        linearizeCode(statistics.mean(listPixels(corner).flat())) /
        linearizeCode(code);
      expect(Math.log2(gain)).toBeCloseTo(-0.7, 1);
    },
  );

  it("leaves the inner 40% of the radius unchanged", () => {
    const source = createGrayBitmap(200);
    const cropCenter = (bitmap: Bitmap) =>
      createBitmap({ width: 24, height: 32 }, (x, y) =>
        getPixel(bitmap, x + 18, y + 24),
      );

    expect(cropCenter(applyStyle(source, style))).toEqual(
      cropCenter(applyStyle(source, createTestStyle({ vignette: 0.001 }))),
    );
  });

  it("adds no step above 3 codes to a gradient", () => {
    const source = createBitmap({ width: 256, height: 1 }, (x) => [
      x / 2,
      x / 2,
      x,
    ]);

    const colors = listPixels(applyStyle(source, style));

    const steps = colors
      .slice(1)
      .map((color, index) => getColorError(color, colors[index]));
    expect(Math.max(...steps)).toBeLessThanOrEqual(3);
  });
});

describe("the dither", () => {
  function listOutputCodes(code: number) {
    return new Set(
      listPixels(applyStyle(createGrayBitmap(code), createTestStyle())).flat(),
    );
  }

  it("spans one code each way when grain is 0", () => {
    expect(listOutputCodes(16)).toEqual(new Set([15, 16, 17]));
  });

  it.each([0, 255])("keeps code %i exact", (code) => {
    expect(listOutputCodes(code)).toEqual(new Set([code]));
  });
});
