import { statSync } from "node:fs";
import sharp from "sharp";
import { combinations } from "simple-statistics";

import { SCENE_IDS } from "../../../lib/catalog/scenes";
import {
  getFreeStyle,
  getSceneStyles,
  STYLE_IDS,
  STYLES,
} from "../../../lib/catalog/styles";
import { GRADES } from "../grades";
import { createGradeTransform } from "../grading/gradeTransform";
import { bakeNode, getNodeOffset, LUT_NODES, type Lut } from "../lut";
import { getLutPath, readLut } from "../lutFile";
import { COLOR_RULES } from "../quality/colorRules";
import { getOklabPixels, measureMeanDistance } from "../quality/oklabPixels";
import { getRuleLimits, isRuleApplicable } from "../quality/rule";
import {
  createStyleResponse,
  type StyleResponse,
} from "../quality/styleResponse";

// 29 is coprime to the LUT's size, so these nodes spread through the whole cube.
const SAMPLED_NODES = LUT_NODES.filter((_, index) => index % 29 === 0);

const FREE_STYLES = SCENE_IDS.map(getFreeStyle);

describe("the style table", () => {
  it.each(SCENE_IDS)("lists three %s styles in order", (sceneId) => {
    expect(getSceneStyles(sceneId).map(({ order }) => order)).toEqual([
      1, 2, 3,
    ]);
  });

  it("makes only the first style of each scene free", () => {
    expect(STYLES.filter(({ isFree }) => isFree)).toEqual(FREE_STYLES);
  });

  it.each([
    ["contrast", -1, 1],
    ["clarity", -0.5, 0.8],
    ["grain", 0, 1],
    ["vignette", 0, 1],
  ] as const)("keeps %s from %d to %d", (uniform, minimum, maximum) => {
    const values = STYLES.map((style) => style[uniform]);

    expect(Math.min(...values)).toBeGreaterThanOrEqual(minimum);
    expect(Math.max(...values)).toBeLessThanOrEqual(maximum);
  });

  it("keeps the strength and tint of each glow from 0 to 1", () => {
    const values = STYLES.flatMap(({ glow }) =>
      glow ? [glow.strength, ...glow.tint] : [],
    );

    expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...values)).toBeLessThanOrEqual(1);
  });

  it.each(FREE_STYLES)("gives $id neither grain nor a vignette", (style) => {
    expect(style).toMatchObject({ grain: 0, vignette: 0 });
  });
});

it("bundles at most 1.5 MB of LUTs", () => {
  const byteCount = STYLE_IDS.reduce(
    (sum, styleId) => sum + statSync(getLutPath(styleId)).size,
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(1_500_000);
});

it("keeps the LUTs of any two free styles at least 0.008 apart in mean ΔE", async () => {
  const luts = await Promise.all(
    FREE_STYLES.map(async ({ id }) => ({
      id,
      pixels: getOklabPixels(await readLut(id)),
    })),
  );

  const similarPairs = combinations(luts, 2)
    .filter(
      ([first, second]) =>
        measureMeanDistance(first.pixels, second.pixels) < 0.008,
    )
    .map(([first, second]) => [first.id, second.id]);

  expect(similarPairs).toEqual([]);
});

describe.each(STYLES)("$id", (style) => {
  const rules = COLOR_RULES.filter((rule) => isRuleApplicable(rule, style));
  let lut: Lut;
  let response: StyleResponse;

  beforeAll(async () => {
    lut = await readLut(style.id);
    response = createStyleResponse(style.contrast, lut);
  });

  it("has an opaque 1089×33 LUT without a color profile", async () => {
    expect(await sharp(getLutPath(style.id)).metadata()).toMatchObject({
      width: 1089,
      height: 33,
      hasAlpha: false,
      hasProfile: false,
    });
  });

  it("has the LUT that `npm run build:luts` bakes from its grade", () => {
    const transform = createGradeTransform(GRADES[style.id]);
    const expected = SAMPLED_NODES.flatMap((node) => bakeNode(transform, node));

    const actual = SAMPLED_NODES.map(getNodeOffset).flatMap((offset) => [
      ...lut.subarray(offset, offset + 3),
    ]);

    expect(
      actual.filter((code, index) => code !== expected[index]).length,
    ).toBe(0);
  });

  it.each(rules)("keeps $name within its limits", (rule) => {
    const { minimum = -Infinity, maximum = Infinity } = getRuleLimits(
      rule,
      style,
    );

    const values = rule.measureValues(response);

    expect(Math.min(...values)).toBeGreaterThanOrEqual(minimum);
    expect(Math.max(...values)).toBeLessThanOrEqual(maximum);
  });
});
