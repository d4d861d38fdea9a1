import { isolateWorklet } from "../../../test/isolateWorklet";
import {
  getPhotoFraction,
  getZoomedResolution,
  getZoomLimit,
} from "../zoomRules";

const DISPLAY_SIZE = { width: 400, height: 300 };
const SIZE_48_MP = { width: 8000, height: 6000 };

describe("getZoomLimit", () => {
  it("reaches one screen pixel for each pixel of the photo", () => {
    expect(getZoomLimit(SIZE_48_MP, DISPLAY_SIZE, 2)).toBe(10);
  });

  it("still zooms a photo that is smaller than the screen", () => {
    expect(getZoomLimit({ width: 640, height: 480 }, DISPLAY_SIZE, 3)).toBe(3);
  });
});

describe("getZoomedResolution", () => {
  it("decodes a single photo whole", () => {
    expect(getZoomedResolution(SIZE_48_MP, false, Infinity)).toEqual(
      SIZE_48_MP,
    );
  });

  it("decodes both sides of the largest camera photo whole", () => {
    const size = { width: 4284, height: 5712 };
    expect(getZoomedResolution(size, true, Infinity)).toEqual(size);
  });

  it("limits each side of a comparison to 25 MP", () => {
    expect(getZoomedResolution(SIZE_48_MP, true, Infinity)).toEqual({
      width: 5773,
      height: 4330,
    });
  });

  it("stays within the pixel count that the phone can draw", () => {
    expect(getZoomedResolution(SIZE_48_MP, false, 12e6)).toEqual({
      width: 4000,
      height: 3000,
    });
  });

  it("limits a panorama to the size of a texture", () => {
    const size = { width: 32_768, height: 2000 };
    expect(getZoomedResolution(size, false, Infinity)).toEqual({
      width: 16_384,
      height: 1000,
    });
  });
});

describe("getPhotoFraction", () => {
  it.each([
    [100, 1, 0, 0.75],
    [100, 4, 0, 0.5625],
    [0, 4, 400, 0.25],
    [-300, 1, 0, 0],
  ])(
    "maps offset %i at scale %i and translateX %i to %d",
    (offset, scale, translateX, expected) => {
      const zoom = { scale, translateX, translateY: 0 };
      expect(isolateWorklet(getPhotoFraction)(offset, 400, zoom)).toBe(
        expected,
      );
    },
  );
});
