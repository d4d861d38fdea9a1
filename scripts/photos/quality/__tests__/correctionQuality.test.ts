import { SCENE_IDS } from "../../../../lib/catalog/scenes";
import { getFreeStyle } from "../../../../lib/catalog/styles";
import { measureMeanDistance } from "../../../styles/quality/oklabPixels";
import { readPhoto } from "../../photoFiles";
import { createCpuRenderer } from "../../photoRenderer";
import { createCorrector } from "../corrector";
import {
  applyDegradation,
  correctPhoto,
  DEGRADATIONS,
  measureRemoval,
} from "../degradations";
import { measureFrameChange, measureSettlingTime } from "../stability";
import { measureHalo, measureSkinShift } from "../testCharts";

const correctProbe = createCorrector();
const renderStyles = createCpuRenderer();

async function readKitten(degradationName?: keyof typeof DEGRADATIONS) {
  const bitmap = await readPhoto("dev/sample-photos/pet-1.jpg", {
    height: 256,
  });
  return {
    sceneId: "pet",
    bitmap: degradationName
      ? applyDegradation(bitmap, DEGRADATIONS[degradationName])
      : bitmap,
  } as const;
}

describe.each([
  { degradationName: "one stop too dark", minimumRemoval: 0.75 },
  { degradationName: "two stops too dark", minimumRemoval: 0.75 },
  { degradationName: "haze", minimumRemoval: 0.6 },
  { degradationName: "warm light", minimumRemoval: 0.25 },
] as const)(
  "with the degradation '$degradationName'",
  ({ degradationName, minimumRemoval }) => {
    it(`the correction removes at least ${minimumRemoval} of the error`, async () => {
      const original = correctPhoto(correctProbe, await readKitten());
      const degraded = correctPhoto(
        correctProbe,
        await readKitten(degradationName),
      );

      expect(
        measureRemoval(original, degraded, DEGRADATIONS[degradationName]),
      ).toBeGreaterThanOrEqual(minimumRemoval);
    });

    it("a hand-held viewfinder changes by less than 0.002 between frames", async () => {
      expect(
        measureFrameChange(correctProbe, await readKitten(degradationName)),
      ).toBeLessThan(0.002);
    });

    it("the viewfinder shows 90% of the correction within 1 s of a cut", async () => {
      const { bitmap } = await readKitten();

      expect(
        measureSettlingTime(
          correctProbe,
          bitmap,
          await readKitten(degradationName),
        ),
      ).toBeLessThanOrEqual(1000);
    });
  },
);

it("changes a good photo by at most 0.015", async () => {
  const { before, after } = correctPhoto(correctProbe, await readKitten());

  expect(measureMeanDistance(before, after)).toBeLessThanOrEqual(0.015);
});

it("leaves a halo of at most 0.015 L in every free style", async () => {
  expect(
    await measureHalo(renderStyles, SCENE_IDS.map(getFreeStyle)),
  ).toBeLessThanOrEqual(0.015);
});

it("moves no well-exposed skin tone by more than 4° or 0.06 L with the targets of any scene or style", async () => {
  const shift = await measureSkinShift(renderStyles);

  expect(shift.hueDegrees).toBeLessThanOrEqual(4);
  expect(shift.lightness).toBeLessThanOrEqual(0.06);
});
