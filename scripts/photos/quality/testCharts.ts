import { mean } from "simple-statistics";

import { SCENE_IDS } from "../../../lib/catalog/scenes";
import { STYLES } from "../../../lib/catalog/styles";
import { createBitmap, getPixel, type Rgb } from "../../../test/imageFixtures";
import { getOklch, mapChannels, MAXIMUM_CODE } from "../../styles/color";
import { getMonkTones } from "../../styles/quality/swatches";
import {
  createCorrectionStyle,
  type RenderedStyle,
  type RenderStyles,
} from "../photoRenderer";

const HALO_CHART_SIZE = { width: 200, height: 12 };
/** A rock against a hazy sky, and a hill against a blue one and a dim one. */
const EDGES: Record<"land" | "sky", Rgb>[] = [
  { land: [100, 102, 100], sky: [185, 185, 188] },
  { land: [45, 55, 45], sky: [120, 165, 225] },
  { land: [25, 28, 30], sky: [80, 95, 125] },
];

const SKIN_CHART_SIZE = { width: 20, height: 20 };
const BACKGROUND_CODES = [0, 30, 225];
const COLLAR_COLOR: Rgb = [235, 235, 235];
/** The correction alone, with the targets of each scene and the overrides of each style. */
const CORRECTION_STYLES: RenderedStyle[] = [
  ...SCENE_IDS.map(createCorrectionStyle),
  ...STYLES.map(({ sceneId, correction }) => ({
    ...createCorrectionStyle(sceneId),
    correction,
  })),
];

/** Averages the dither out of `colors`. */
function getMeanOklch(colors: Rgb[]): ReturnType<typeof getOklch> {
  return getOklch(
    mapChannels(
      colors[0],
      (_, index) => mean(colors.map((color) => color[index])) / MAXIMUM_CODE,
    ),
  );
}

/** Returns the largest offset in L of a flat sky, from 1% to 5% of the width beside a dark edge. */
export async function measureHalo(
  renderStyles: RenderStyles,
  styles: RenderedStyle[],
): Promise<number> {
  const { width, height } = HALO_CHART_SIZE;
  const offsets: number[] = [];
  for (const { land, sky } of EDGES) {
    const chart = createBitmap(HALO_CHART_SIZE, (x) =>
      x < width / 2 ? land : sky,
    );
    for (const output of await renderStyles(chart, styles)) {
      const getLightness = (percent: number): number =>
        getMeanOklch(
          Array.from({ length: height }, (_, y) =>
            getPixel(output, (width * (50 + percent)) / 100, y),
          ),
        ).l;
      offsets.push(
        ...[1, 2, 3, 4, 5].map((percent) =>
          Math.abs(getLightness(percent) - getLightness(12)),
        ),
      );
    }
  }
  return Math.max(...offsets);
}

/**
 * Returns the largest change of a Monk tone that covers a third of a black,
 * dark or light frame. A white collar shows that the frame is well exposed.
 */
export async function measureSkinShift(
  renderStyles: RenderStyles,
): Promise<Record<"hueDegrees" | "lightness", number>> {
  const shift = { hueDegrees: 0, lightness: 0 };
  for (const tone of getMonkTones(1, 10)) {
    const skin = mapChannels(tone, (value) => value * MAXIMUM_CODE);
    const expected = getOklch(tone);
    for (const background of BACKGROUND_CODES) {
      const chart = createBitmap(SKIN_CHART_SIZE, (x, y) => {
        if (x < 4 || x >= 16 || y < 6)
          return [background, background, background];
        return y < 18 ? skin : COLLAR_COLOR;
      });
      for (const output of await renderStyles(chart, CORRECTION_STYLES)) {
        const { l, h } = getMeanOklch(
          Array.from({ length: 100 }, (_, index) =>
            getPixel(output, 5 + (index % 10), 7 + index / 10),
          ),
        );
        shift.hueDegrees = Math.max(shift.hueDegrees, Math.abs(h - expected.h));
        shift.lightness = Math.max(shift.lightness, Math.abs(l - expected.l));
      }
    }
  }
  return shift;
}
