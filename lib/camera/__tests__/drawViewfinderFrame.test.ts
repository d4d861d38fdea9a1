import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import {
  createBitmap,
  createQuadrantBitmap,
  createSkiaImage,
  createTestStyle,
  getColorError,
  getPixel,
  getQuadrantError,
  QUADRANT_COLORS,
  type Rgb,
} from "../../../test/imageFixtures";
import { isolateWorklet } from "../../../test/isolateWorklet";
import { trackSkiaObjects } from "../../../test/trackSkiaObjects";
import type { StyleId } from "../../catalog/styles";
import { BLANK_STATISTICS } from "../../correction/imageStatistics";
import type { OrientedImage } from "../../imaging/orientation";
import {
  drawViewfinderFrame,
  type ViewfinderSettings,
} from "../drawViewfinderFrame";
import {
  createViewfinderState,
  disposeViewfinderState,
  type ViewfinderState,
} from "../viewfinderState";

const [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT] = QUADRANT_COLORS;

function createSolidStyle(id: StyleId, color: Rgb) {
  return { ...createTestStyle({}, () => color), id };
}

const IDENTITY_STYLE = createTestStyle();
const BLACK_STYLE = createSolidStyle("ink", [0, 0, 0]);
const GRAY_STYLE = createSolidStyle("silver", [200, 200, 200]);
const FRAME: OrientedImage = {
  image: createSkiaImage(createQuadrantBitmap()),
  orientation: "up",
  isMirrored: false,
};
const SETTINGS: ViewfinderSettings = {
  style: IDENTITY_STYLE,
  thumbnailStyles: [],
  hasWatermark: false,
  deviceOrientation: "up",
  isThrottled: false,
};

// The worklets run as on the UI thread, with nothing but what they capture.
const drawIsolatedFrame = isolateWorklet(drawViewfinderFrame);
const createIsolatedState = isolateWorklet(createViewfinderState);
let state: ViewfinderState;

beforeEach(() => {
  state = createIsolatedState({ width: 12, height: 16 });
});

function drawFrame(
  now: number,
  settings: Partial<ViewfinderSettings> = {},
  frame: Partial<OrientedImage> = {},
) {
  return drawIsolatedFrame(
    state,
    { ...FRAME, ...frame },
    { ...SETTINGS, ...settings },
    BLANK_STATISTICS,
    (surface: SkSurface) => surface.makeImageSnapshot(),
    now,
  );
}

function readImage(image: SkImage) {
  return {
    width: image.width(),
    height: image.height(),
    pixels: image.readPixels() as Uint8Array,
  };
}

function drawOneSecond(isThrottled: boolean) {
  const results = Array.from({ length: 30 }, (_, index) =>
    drawFrame((index * 1000) / 30, { isThrottled }),
  );
  return {
    frameCount: results.filter(Boolean).length,
    sampleCount: results.filter((result) => result?.sample).length,
  };
}

describe("the styled frame", () => {
  it.each([
    ["left", false, BOTTOM_LEFT],
    ["right", false, TOP_RIGHT],
    ["left", true, TOP_LEFT],
  ] as const)(
    "is upright for orientation %s with isMirrored %s",
    (orientation, isMirrored, expectedCorner) => {
      const { styledFrame } = drawFrame(0, {}, { orientation, isMirrored })!;
      expect(
        getColorError(getPixel(readImage(styledFrame), 1, 1), expectedCorner),
      ).toBeLessThan(3);
    },
  );

  it.each([
    [0, 0],
    [125, 100],
    [250, 200],
  ])("is %i ms into a cross-fade at level %i", (elapsedMs, expectedLevel) => {
    drawFrame(0, { style: BLACK_STYLE });
    drawFrame(1000, { style: GRAY_STYLE });
    const { styledFrame } = drawFrame(1000 + elapsedMs, { style: GRAY_STYLE })!;
    expect(
      Math.abs(getPixel(readImage(styledFrame), 1, 1)[0] - expectedLevel),
    ).toBeLessThan(3);
  });

  it("takes one shader pass outside a cross-fade", () => {
    const makeShader = jest.spyOn(
      state.effects.style,
      "makeShaderWithChildren",
    );
    drawFrame(0);
    expect(makeShader).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["up", "right bottom"],
    ["left", "right top"],
    ["down", "left top"],
    ["right", "left bottom"],
  ] as const)(
    "has the watermark for device orientation %s at the %s",
    (deviceOrientation, expectedCorner) => {
      state = createIsolatedState({ width: 120, height: 160 });
      const { pixels } = readImage(
        drawFrame(0, {
          style: BLACK_STYLE,
          hasWatermark: true,
          deviceOrientation,
        })!.styledFrame,
      );
      const pixelIndex =
        pixels.findIndex((value, index) => index % 4 === 0 && value > 40) / 4;
      expect(pixelIndex).toBeGreaterThan(0);
      expect(
        `${pixelIndex % 120 < 60 ? "left" : "right"} ${pixelIndex / 120 < 80 ? "top" : "bottom"}`,
      ).toBe(expectedCorner);
    },
  );
});

it("fills the backdrop to its edges with the styled frame's color", () => {
  const image = createSkiaImage(
    createBitmap({ width: 3, height: 4 }, () => TOP_LEFT),
  );
  const { backdrop } = drawFrame(0, {}, { image })!;
  expect(
    getColorError(getPixel(readImage(backdrop), 0, 0), TOP_LEFT),
  ).toBeLessThan(4);
});

describe("a sample", () => {
  function readClassifierInput(...parameters: Parameters<typeof drawFrame>) {
    return {
      width: 224,
      height: 224,
      pixels: drawFrame(...parameters)!.sample!.classifierPixels,
    };
  }

  it("shows the frame in each thumbnail style", () => {
    const thumbnails = readImage(
      drawFrame(0, {
        thumbnailStyles: [BLACK_STYLE, GRAY_STYLE, IDENTITY_STYLE],
      })!.sample!.thumbnails,
    );
    const greenLevels = [0, 1, 2].map(
      (index) =>
        Math.round(getPixel(thumbnails, index * thumbnails.height, 0)[1] / 10) *
        10,
    );
    expect(greenLevels).toEqual([0, 200, TOP_LEFT[1]]);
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
});

describe("a second of 30 fps input", () => {
  it("gives 30 frames and 5 samples", () => {
    expect(drawOneSecond(false)).toEqual({ frameCount: 30, sampleCount: 5 });
  });

  it("gives 15 frames and 2 samples when throttled", () => {
    expect(drawOneSecond(true)).toEqual({ frameCount: 15, sampleCount: 2 });
  });
});

describe("Skia objects", () => {
  afterEach(() => jest.restoreAllMocks());

  it("do not accumulate over 1,000 frames and 500 style changes", () => {
    const liveObjects = trackSkiaObjects();
    const liveCounts = Array.from({ length: 1000 }, (_, index) => {
      drawFrame(index * 4, {
        style: index % 4 < 2 ? BLACK_STYLE : GRAY_STYLE,
        hasWatermark: true,
      });
      return liveObjects.size;
    });
    expect(liveCounts[999]).toBe(liveCounts[200]);
  });

  it("are disposed when drawing throws", () => {
    const liveObjects = trackSkiaObjects();
    jest
      .spyOn(Object.getPrototypeOf(state.frame.surface.getCanvas()), "drawRect")
      .mockImplementation(() => {
        throw new Error("GPU context lost");
      });
    expect(() => drawFrame(0)).toThrow("GPU context lost");
    expect(liveObjects.size).toBe(0);
  });

  it("are disposed with the state", () => {
    const liveObjects = trackSkiaObjects();
    state = createIsolatedState({ width: 12, height: 16 });
    drawFrame(0, { thumbnailStyles: [BLACK_STYLE], hasWatermark: true });
    expect(liveObjects.size).toBeGreaterThan(0);
    isolateWorklet(disposeViewfinderState)(state);
    expect(liveObjects.size).toBe(0);
  });
});
