import { Skia } from "@shopify/react-native-skia";

import {
  getColorError,
  getPixel,
  getQuadrantError,
  QUADRANT_COLORS,
} from "../../../test/imageFixtures";
import { isolateWorklet } from "../../../test/isolateWorklet";
import { decodeImage } from "../../../test/skiaFixtures";
import { trackSkiaObjects } from "../../../test/trackSkiaObjects";
import { getCoverMatrix, swapsDimensions } from "../../imaging/orientation";
import { createCpuSurface, getSkiaSize } from "../../imaging/skiaFactories";
import { drawWatermark } from "../../rendering/watermark";
import { encodeShotThumbnail } from "../frameCopies";
import { disposeViewfinderState, getFrameOutput } from "../viewfinderState";
import {
  BLACK_STYLE,
  createViewfinder,
  GRAY_STYLE,
  readImage,
  snapshotSurface,
} from "./viewfinderDriver";

const [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT] = QUADRANT_COLORS;

afterEach(() => jest.restoreAllMocks());

describe("the styled frame", () => {
  it.each([
    ["left", false, BOTTOM_LEFT],
    ["right", false, TOP_RIGHT],
    ["left", true, TOP_LEFT],
  ] as const)(
    "is upright for orientation %s with isMirrored %s",
    (orientation, isMirrored, expectedCorner) => {
      const { drawFrame } = createViewfinder();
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
    const { drawFrame } = createViewfinder();
    drawFrame(0, { style: BLACK_STYLE });
    drawFrame(1000, { style: GRAY_STYLE });
    const { styledFrame } = drawFrame(1000 + elapsedMs, { style: GRAY_STYLE })!;
    expect(
      Math.abs(getPixel(readImage(styledFrame), 1, 1)[0] - expectedLevel),
    ).toBeLessThan(3);
  });

  it.each([
    ["1:1", 18],
    ["9:16", 32],
  ] as const)("changes to the format %s", (aspectRatio, height) => {
    const { drawFrame } = createViewfinder(18);
    drawFrame(0);
    const { styledFrame } = drawFrame(33, { aspectRatio })!;
    expect(getSkiaSize(styledFrame)).toEqual({ width: 18, height });
  });

  it("is the camera's own image while showsUnstyled is set", () => {
    const { styledFrame } = createViewfinder().drawFrame(0, {
      style: BLACK_STYLE,
      showsUnstyled: true,
    })!;
    expect(getQuadrantError(readImage(styledFrame))).toBeLessThan(3);
  });

  it("becomes the thumbnail of a shot", () => {
    const { state, drawFrame } = createViewfinder();
    const uri = isolateWorklet(encodeShotThumbnail)(
      getFrameOutput(state, "3:4").surface,
      drawFrame(0, { style: GRAY_STYLE })!.styledFrame,
      snapshotSurface,
    );
    const thumbnail = decodeImage(Buffer.from(uri.split(",")[1], "base64"));
    expect(
      getColorError(getPixel(readImage(thumbnail), 5, 5), [200, 200, 200]),
    ).toBeLessThan(3);
  });
});

it.each([
  ["up", "3:4"],
  ["left", "9:16"],
  ["down", "1:1"],
  ["right", "3:4"],
] as const)(
  "shows the saved photo's watermark in orientation %s and format %s",
  (orientation, aspectRatio) => {
    const { styledFrame: image } = createViewfinder(180).drawFrame(0, {
      style: BLACK_STYLE,
      hasWatermark: true,
      deviceOrientation: orientation,
      aspectRatio,
    })!;
    const photoSize = swapsDimensions(orientation)
      ? { width: image.height(), height: image.width() }
      : getSkiaSize(image);
    const [upright, expected] = [photoSize, photoSize].map(createCpuSurface);
    upright
      .getCanvas()
      .concat(
        getCoverMatrix({ image, orientation, isMirrored: false }, photoSize),
      );
    upright.getCanvas().drawImage(image, 0, 0);
    expected.getCanvas().clear(Skia.Color("black"));
    drawWatermark(expected.getCanvas(), photoSize);

    const { pixels } = readImage(snapshotSurface(expected));
    const maximumError = readImage(snapshotSurface(upright)).pixels.reduce(
      (error, value, index) => Math.max(error, Math.abs(value - pixels[index])),
      0,
    );
    expect(maximumError).toBeLessThan(8);
  },
);

describe("a frame", () => {
  it("takes one shader pass outside a cross-fade", () => {
    const { state, drawFrame } = createViewfinder();
    const makeShader = jest.spyOn(
      state.effects.style,
      "makeShaderWithChildren",
    );
    drawFrame(0);
    expect(makeShader).toHaveBeenCalledTimes(1);
  });

  it("waits for the GPU once, also with a sample", () => {
    const { state, drawFrame } = createViewfinder();
    const surfacePrototype = Object.getPrototypeOf(
      getFrameOutput(state, "3:4").surface,
    );
    drawFrame(0);
    const flush = jest.spyOn(surfacePrototype, "flush");
    drawFrame(200);
    expect(flush.mock.calls).toEqual([[true]]);
  });

  it("shares its light map with the thumbnails", () => {
    const { state, drawFrame } = createViewfinder();
    drawFrame(0);
    const makeShader = jest.spyOn(state.effects.blur, "makeShaderWithChildren");
    drawFrame(200, { thumbnailStyles: [GRAY_STYLE] });
    expect(makeShader).toHaveBeenCalledTimes(1);
  });

  it("shows nothing of the sample that was drawn on its surface", () => {
    const { drawFrame } = createViewfinder();
    const expected = readImage(drawFrame(0)!.styledFrame);
    const { styledFrame } = drawFrame(200, { thumbnailStyles: [GRAY_STYLE] })!;
    expect(readImage(styledFrame)).toEqual(expected);
  });

  it("has no sample if it is the first", () => {
    expect(createViewfinder().drawFrame(0)!.sample === null).toBe(true);
  });

  it("reuses the watermark of the previous frame", () => {
    const { drawFrame } = createViewfinder();
    drawFrame(0, { hasWatermark: true });
    const parsePath = jest.spyOn(Skia.Path, "MakeFromSVGString");
    drawFrame(33, { hasWatermark: true });
    expect(parsePath).not.toHaveBeenCalled();
  });
});

describe("Skia objects", () => {
  it("do not accumulate over 1,000 frames and 500 style changes", () => {
    const { drawFrame } = createViewfinder();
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
    const { state, drawFrame } = createViewfinder();
    const canvas = getFrameOutput(state, "3:4").surface.getCanvas();
    const liveObjects = trackSkiaObjects();
    jest
      .spyOn(Object.getPrototypeOf(canvas), "drawRect")
      .mockImplementation(() => {
        throw new Error("GPU context lost");
      });
    expect(() => drawFrame(0)).toThrow("GPU context lost");
    expect(liveObjects.size).toBe(0);
  });

  it("are disposed with the state", () => {
    const liveObjects = trackSkiaObjects();
    const { state, drawFrame } = createViewfinder();
    drawFrame(0, { thumbnailStyles: [BLACK_STYLE], hasWatermark: true });
    drawFrame(33, { aspectRatio: "9:16", showsUnstyled: true });
    expect(liveObjects.size).toBeGreaterThan(0);
    isolateWorklet(disposeViewfinderState)(state);
    expect(liveObjects.size).toBe(0);
  });
});
