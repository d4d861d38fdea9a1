import { interpolatorSplineMonotone, lerp } from "culori";

import { computeSmoothstep } from "../../../lib/correction/interpolation";
import { getGrayLevel, type Channels } from "../color";
import type { Adjustment, Grade, HueBand } from "./grade";
import { getChromaticWeight, getSkinWeight } from "./masks";
import { getHueAngle, getSaturation } from "./vectorscope";

const RED_HUE_ANGLE = -20;

/** The band at every 30° of hue angle, through a full turn from red. */
// prettier-ignore
const KNOT_BANDS: HueBand[] = [
  "red", "orange", "yellow", "green", "green", "green", "cyan",
  "blue", "blue", "purple", "purple", "magenta", "red",
];

const IDENTITY_ADJUSTMENT: Adjustment = { rotation: 0, chroma: 1, exposure: 0 };

const MUTED_SATURATION = 0.22;

/** Returns a function that blends `grade.chroma`, `grade.hues` and `grade.skin` for a color. */
export function createAdjustmentLookup(
  grade: Grade,
): (color: Channels) => Adjustment {
  const getRotation = createHueCurve(grade, "rotation");
  const getBandGain = createHueCurve(grade, "chroma");
  const getExposure = createHueCurve(grade, "exposure");
  const skin = { ...IDENTITY_ADJUSTMENT, ...grade.skin };
  return (color) => {
    const hueAngle = getHueAngle(color);
    const skinWeight = grade.skin ? getSkinWeight(color) : 0;
    const gain = getBandGain(hueAngle) * getChromaGain(grade, color);
    return {
      rotation: lerp(getRotation(hueAngle), skin.rotation, skinWeight),
      chroma: lerp(gain, skin.chroma, skinWeight),
      exposure:
        lerp(getExposure(hueAngle), skin.exposure, skinWeight) *
        getChromaticWeight(color),
    };
  };
}

function getChromaGain({ chroma }: Grade, color: Channels): number {
  const saturation = getSaturation(color);
  const gain = lerp(
    lerp(
      chroma.neutral,
      chroma.muted,
      computeSmoothstep([0, MUTED_SATURATION], saturation),
    ),
    chroma.vivid,
    computeSmoothstep([MUTED_SATURATION, 1], saturation),
  );
  const { dark = 1, light = 1 } = chroma;
  const levelOffset = 2 * getGrayLevel(color) - 1;
  return gain * lerp(1, levelOffset < 0 ? dark : light, Math.abs(levelOffset));
}

function createHueCurve(
  grade: Grade,
  property: keyof Adjustment,
): (hueAngle: number) => number {
  const spline = interpolatorSplineMonotone(
    KNOT_BANDS.map(
      (band) => grade.hues[band]?.[property] ?? IDENTITY_ADJUSTMENT[property],
    ),
  );
  return (hueAngle) => spline(((hueAngle - RED_HUE_ANGLE + 360) % 360) / 360);
}
