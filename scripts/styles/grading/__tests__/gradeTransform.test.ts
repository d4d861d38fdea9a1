import { getOklch, type Channels } from "../../color";
import { FOLIAGE, PREFERRED_SKIN, SKY } from "../../quality/swatches";
import type { Grade } from "../grade";
import { createGradeTransform } from "../gradeTransform";
import { getHueAngle } from "../vectorscope";

const IDENTITY_GRADE: Grade = {
  tone: [0, 63.75, 127.5, 191.25, 255],
  chroma: { muted: 1, vivid: 1 },
  hues: {},
};

const GRAY: Channels = [0.5, 0.5, 0.5];
const TEAL_TINT = { hue: 200, chroma: 0.02 };

function applyGrade(color: Channels, overrides: Partial<Grade>) {
  return createGradeTransform({ ...IDENTITY_GRADE, ...overrides })(color);
}

function expectSameColor(actual: Channels, expected: Channels) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 4)));
}

it("maps mid-gray to the middle code of the tone curve", () => {
  const [red] = applyGrade(GRAY, { tone: [0, 70, 140, 200, 255] });

  expect(red * 255).toBeCloseTo(140);
});

it("rotates a hue band by the given angle", () => {
  const graded = applyGrade(SKY, { hues: { blue: { rotation: -10 } } });

  expect(getHueAngle(graded) - getHueAngle(SKY)).toBeCloseTo(-10, 0);
});

it("does not change a color outside the adjusted band", () => {
  const blue = { rotation: -10, chroma: 0.5, exposure: -1 };

  expectSameColor(applyGrade(FOLIAGE, { hues: { blue } }), FOLIAGE);
});

it("returns the gray of equal lightness at a chroma gain of 0", () => {
  const graded = applyGrade(SKY, { chroma: { muted: 0, vivid: 0 } });

  expect(getOklch(graded)).toMatchObject({
    l: expect.closeTo(getOklch(SKY).l, 4),
    c: expect.closeTo(0, 4),
  });
});

it("tints gray with the hue of the tint", () => {
  const graded = applyGrade(GRAY, { midtones: TEAL_TINT });

  expect(getOklch(graded).h).toBeCloseTo(TEAL_TINT.hue, 0);
});

it("does not apply a cool tint to skin", () => {
  expectSameColor(
    applyGrade(PREFERRED_SKIN, { midtones: TEAL_TINT }),
    PREFERRED_SKIN,
  );
});
