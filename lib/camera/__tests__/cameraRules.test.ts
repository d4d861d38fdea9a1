import { mapToSensorPoint } from "../mapToSensorPoint";
import { selectPhotoSize } from "../selectPhotoSize";
import { getSelectedZoomStep, listZoomSteps } from "../zoom";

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
        mapToSensorPoint(point, "3:4", { orientation, isMirrored: false }),
      ).toEqual(expected);
    },
  );

  it.each([
    ["1:1", { x: 0, y: 0.125 }],
    ["9:16", { x: 0.125, y: 0 }],
  ] as const)("undoes the crop to %s", (aspectRatio, expected) => {
    const transform = { orientation: "up", isMirrored: false } as const;
    expect(mapToSensorPoint({ x: 0, y: 0 }, aspectRatio, transform)).toEqual(
      expected,
    );
  });

  it("undoes the mirror before the rotation", () => {
    expect(
      mapToSensorPoint(point, "3:4", { orientation: "left", isMirrored: true }),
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

describe("listZoomSteps", () => {
  it.each([
    [[0.5, 1, 5], 10, [0.5, 1, 2, 5]],
    [[0.5, 1, 2.0000001], 10, [0.5, 1, 2.0000001]],
    [[1], 4, [1, 2]],
    [[1], 1, [1]],
  ])(
    "extends the lenses %j with a maximum zoom of %i to %j",
    (lensZoomFactors, maximumZoom, expected) => {
      expect(listZoomSteps({ lensZoomFactors, maximumZoom })).toEqual(expected);
    },
  );
});

describe("getSelectedZoomStep", () => {
  it.each([
    [0.6, 0.6000000238],
    [0.99, 1],
    [1.9, 1],
    [6, 2],
  ])("shows a zoom of %s on the button for %s", (zoom, expected) => {
    expect(getSelectedZoomStep([0.6000000238, 1, 2], zoom)).toBe(expected);
  });
});
