import { getOklch, type Channels } from "../../color";
import { FOLIAGE, PREFERRED_SKIN, SKY } from "../../quality/swatches";
import type { Grade } from "../grade";
import { createGradeTransform } from "../gradeTransform";
import { getChroma, getHueAngle } from "../vectorscope";

const IDENTITY_GRADE: Grade = {
  tone: [0, 63.75, 127.5, 191.25, 255],
  chroma: { neutral: 1, muted: 1, vivid: 1 },
  hues: {},
};

const GRAY: Channels = [0.5, 0.5, 0.5];
const HALF_CHROMA = { neutral: 0.5, muted: 0.5, vivid: 0.5 };
const TEAL_TINT = { hue: 200, chroma: 0.02 };

function applyGrade(color: Channels, overrides: Partial<Grade>) {
  return createGradeTransform({ ...IDENTITY_GRADE, ...overrides })(color);
}

function measureChromaGain(color: Channels, overrides: Partial<Grade>) {
  return getChroma(applyGrade(color, overrides)) / getChroma(color);
}

function expectSameColor(actual: Channels, expected: Channels) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 4)));
}

it("maps mid-gray to the middle code of the tone curve", () => {
  const [red] = applyGrade(GRAY, { tone: [0, 70, 140, 200, 255] });

  expect(red * 255).toBeCloseTo(140);
});

it("keeps the hue of skin under a steep tone curve", () => {
  const graded = applyGrade(PREFERRED_SKIN, { tone: [0, 60, 150, 220, 255] });

  expect(getHueAngle(graded)).toBeCloseTo(getHueAngle(PREFERRED_SKIN));
});

it.each<[string, Channels]>([
  ["neutral", [0.5, 0.5, 0.51]],
  ["muted", [0.45, 0.45, 0.6]],
  ["vivid", [0, 0, 1]],
  ["dark", [0, 0, 0.02]],
  ["light", [0.98, 0.98, 1]],
])("applies the %s chroma gain to %j", (name, color) => {
  const chroma = { ...IDENTITY_GRADE.chroma, [name]: 0.5 };

  expect(measureChromaGain(color, { chroma })).toBeCloseTo(0.5, 1);
});

it("replaces the chroma gain of skin with that of `skin`", () => {
  const overrides = { chroma: HALF_CHROMA, skin: { chroma: 0.9 } };

  expect(measureChromaGain(PREFERRED_SKIN, overrides)).toBeCloseTo(0.9);
});

it("does not apply `skin` to a saturated orange", () => {
  const overrides = { chroma: HALF_CHROMA, skin: { chroma: 0.9 } };

  expect(measureChromaGain([1, 0.45, 0.05], overrides)).toBeCloseTo(0.5);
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
  const graded = applyGrade(SKY, {
    chroma: { neutral: 0, muted: 0, vivid: 0 },
  });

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
