import { ASPECT_RATIOS, getCropRect } from "../aspectRatio";

const PORTRAIT_SIZE = { width: 3024, height: 4032 };

it.each([
  [null, { x: 0, y: 0, width: 3024, height: 4032 }],
  ["3:4", { x: 0, y: 0, width: 3024, height: 4032 }],
  ["1:1", { x: 0, y: 504, width: 3024, height: 3024 }],
  ["9:16", { x: 378, y: 0, width: 2268, height: 4032 }],
] as const)(
  "centers a crop of %s in a portrait frame",
  (aspectRatio, expected) => {
    expect(getCropRect(PORTRAIT_SIZE, aspectRatio)).toEqual(expected);
  },
);

it("gives a landscape frame a landscape crop", () => {
  expect(getCropRect({ width: 4032, height: 3024 }, "9:16")).toEqual({
    x: 0,
    y: 378,
    width: 4032,
    height: 2268,
  });
});

it.each(ASPECT_RATIOS)(
  "leaves a rounded crop of %s unchanged",
  (aspectRatio) => {
    const { width, height } = getCropRect(
      { width: 767, height: 1023 },
      aspectRatio,
    );
    expect(getCropRect({ width, height }, aspectRatio)).toEqual({
      x: 0,
      y: 0,
      width,
      height,
    });
  },
);
