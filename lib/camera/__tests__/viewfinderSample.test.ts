import { Skia } from "@shopify/react-native-skia";

import {
  createBitmap,
  createSkiaImage,
  getColorError,
  getPixel,
  getQuadrantError,
  QUADRANT_COLORS,
} from "../../../test/imageFixtures";
import {
  BLACK_STYLE,
  createViewfinder,
  GRAY_STYLE,
  IDENTITY_STYLE,
  readImage,
} from "./viewfinderDriver";

const [TOP_LEFT, TOP_RIGHT, , BOTTOM_RIGHT] = QUADRANT_COLORS;

let drawFrame: ReturnType<typeof createViewfinder>["drawFrame"];

beforeEach(() => {
  ({ drawFrame } = createViewfinder(24));
  drawFrame(-1000);
});

function readClassifierInput(...parameters: Parameters<typeof drawFrame>) {
  const { classifierPixels } = drawFrame(...parameters)!.sample!;
  return { width: 224, height: 224, pixels: classifierPixels };
}

it("shows the frame in each thumbnail style", () => {
  const thumbnailStyles = [BLACK_STYLE, GRAY_STYLE, IDENTITY_STYLE];
  const image = readImage(
    drawFrame(0, { thumbnailStyles })!.sample!.thumbnails,
  );
  const greenLevels = [0, 1, 2].map(
    (index) =>
      Math.round(getPixel(image, (index * image.width) / 3, 0)[1] / 10) * 10,
  );
  expect(greenLevels).toEqual([0, 200, TOP_LEFT[1]]);
});

it("passes saveLayer a Skia rectangle, since native Skia frees a plain one too early", () => {
  const canvas = Skia.Surface.Make(1, 1)!.getCanvas();
  const saveLayer = jest.spyOn(Object.getPrototypeOf(canvas), "saveLayer");
  drawFrame(0);
  expect(saveLayer.mock.calls[0][1]).toHaveProperty("__typename__", "Rect");
});

it("blends the backdrop, to its edges, toward the styled frame's color", () => {
  const backdrops = Array.from(
    { length: 12 },
    (_, index) =>
      drawFrame(index * 200, { style: GRAY_STYLE })!.sample!.backdrop,
  );
  expect(
    getColorError(getPixel(readImage(backdrops[11]), 0, 0), [200, 200, 200]),
  ).toBeLessThan(4);
});

it("gives the classifier the unstyled frame", () => {
  expect(
    getQuadrantError(readClassifierInput(0, { style: BLACK_STYLE })),
  ).toBeLessThan(3);
});

it.each([
  [false, BOTTOM_RIGHT],
  [true, TOP_RIGHT],
])(
  "turns the classifier's input with the device when isMirrored is %s",
  (isMirrored, expectedCorner) => {
    const input = readClassifierInput(
      0,
      { deviceOrientation: "left" },
      { orientation: "left", isMirrored },
    );
    expect(getColorError(getPixel(input, 5, 5), expectedCorner)).toBeLessThan(
      3,
    );
  },
);

it("limits the measured region to the format", () => {
  const image = createSkiaImage(
    createBitmap({ width: 3, height: 4 }, () => TOP_LEFT),
  );
  const { sample } = drawFrame(0, { aspectRatio: "9:16" }, { image })!;
  expect(sample!.visibleSize.width / 224).toBeCloseTo(0.75, 1);
});

it.each([
  [30, 5, false],
  [15, 2, true],
])(
  "gives %i frames and %i samples for 1 s at 30 fps while isThrottled is %s",
  (frameCount, sampleCount, isThrottled) => {
    const results = Array.from({ length: 30 }, (_, index) =>
      drawFrame((index * 1000) / 30, { isThrottled }),
    );
    expect(results.filter(Boolean).length).toBe(frameCount);
    expect(results.filter((result) => result?.sample).length).toBe(sampleCount);
  },
);
