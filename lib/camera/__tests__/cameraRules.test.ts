import { mapToSensorPoint } from "../mapToSensorPoint";
import { selectPhotoSize } from "../selectPhotoSize";
import { getNextZoomStep } from "../zoom";

describe("mapToSensorPoint", () => {
  const point = { x: 0.25, y: 0.125 };

  it.each([
    ["up", { x: 0.25, y: 0.125 }],
    ["left", { x: 0.125, y: 0.75 }],
    ["down", { x: 0.75, y: 0.875 }],
    ["right", { x: 0.875, y: 0.25 }],
  ] as const)(
    "undoes the rotation of a frame oriented %s",
    (orientation, expected) => {
      expect(
        mapToSensorPoint(point, { orientation, isMirrored: false }),
      ).toEqual(expected);
    },
  );

  it("undoes the mirror before the rotation", () => {
    expect(
      mapToSensorPoint(point, { orientation: "left", isMirrored: true }),
    ).toEqual({ x: 0.125, y: 0.25 });
  });
});

describe("selectPhotoSize", () => {
  const twelveMegapixels = { width: 4032, height: 3024 };

  it("takes the largest size of at most 25 MP", () => {
    expect(
      selectPhotoSize([
        { width: 640, height: 480 },
        { width: 8064, height: 6048 },
        twelveMegapixels,
      ]),
    ).toBe(twelveMegapixels);
  });

  it("skips a larger size that is not 4:3", () => {
    expect(
      selectPhotoSize([{ width: 5312, height: 2988 }, twelveMegapixels]),
    ).toBe(twelveMegapixels);
  });
});

describe("getNextZoomStep", () => {
  it.each([
    [0.5, 1],
    [1, 2],
    [1.4, 2],
    [2, 0.5],
    [6, 0.5],
  ])("steps from %s to %s", (zoom, expected) => {
    expect(getNextZoomStep(zoom, 0.5, 10)).toBe(expected);
  });

  it("stays at 1 on a camera that cannot zoom", () => {
    expect(getNextZoomStep(1, 1, 1)).toBe(1);
  });
});
