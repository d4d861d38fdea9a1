import type { Size } from "../imaging/size";
import { getQuantiles } from "./histogram";
import { LUMA_QUANTILE_COUNT, type ImageStatistics } from "./imageStatistics";
import { computeSmoothstep } from "./interpolation";
import { measureWarmth } from "./measureWarmth";
import { readSampleGrid } from "./sampleGrid";

const LUMA_FRACTIONS = Array.from(
  { length: LUMA_QUANTILE_COUNT },
  (_, index) => (index + 0.5) / LUMA_QUANTILE_COUNT,
);

/** The share of samples that may be darker than black or brighter than white. */
const TAIL_FRACTION = 0.003;
const HIGHLIGHT_QUANTILE = 0.97;

/** In codes. Tones 6 to 10 of the Monk scale lie between them. */
const MINIMUM_DARK_SKIN_LUMA = 25;
const MAXIMUM_DARK_SKIN_LUMA = 160;
/** Between these codes of red, skin counts increasingly as lit. */
const LIT_SKIN_RED_RANGE = [160, 215] as const;
const MINIMUM_SKIN_RED_PER_BLUE = 1.18;
const MAXIMUM_SKIN_RED_PER_BLUE = 2.4;
/** A sample is as smooth as skin if its luma exceeds this multiple of its gradient. */
const SKIN_LUMA_PER_GRADIENT = 10;

function hasSkinColor(red: number, green: number, blue: number): boolean {
  "worklet";
  return (
    green > blue &&
    red > MINIMUM_SKIN_RED_PER_BLUE * blue &&
    red < MAXIMUM_SKIN_RED_PER_BLUE * blue &&
    // Excludes yellow: the HSV hue is below 40°.
    2 * (red - green) > green - blue
  );
}

function getLevels(histogram: Uint32Array, fractions: number[]): number[] {
  "worklet";
  return getQuantiles(histogram, fractions).map((code) => code / 255);
}

/** Measures the centered `regionSize` of an sRGB image that is reduced to about 224×224. */
export function measureImage(
  rgbaPixels: Uint8Array,
  size: Size,
  regionSize: Size = size,
): ImageStatistics {
  "worklet";
  const grid = readSampleGrid(rgbaPixels, size, regionSize);
  const { reds, greens, blues, lumas, gradients } = grid;
  const [lumaCounts, lowestCounts, highestCounts, redCounts, blueCounts] =
    Array.from({ length: 5 }, () => new Uint32Array(256));
  const sampleCount = lumas.length;
  let darkSkinCount = 0;
  let litSkinCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const red = reds[index];
    const green = greens[index];
    const blue = blues[index];
    const luma = lumas[index];
    const highest = Math.max(red, green, blue);
    lumaCounts[Math.max(luma, (3 * highest) >> 2)]++;
    lowestCounts[Math.min(red, green, blue)]++;
    highestCounts[highest]++;
    redCounts[red]++;
    blueCounts[blue]++;
    const isSmooth = SKIN_LUMA_PER_GRADIENT * gradients[index] < luma;
    if (!isSmooth || !hasSkinColor(red, green, blue)) continue;
    if (luma > MINIMUM_DARK_SKIN_LUMA && luma < MAXIMUM_DARK_SKIN_LUMA)
      darkSkinCount++;
    litSkinCount += computeSmoothstep(LIT_SKIN_RED_RANGE, red);
  }

  const [blackLevel] = getLevels(lowestCounts, [TAIL_FRACTION]);
  const [highlightLevel, whiteLevel] = getLevels(highestCounts, [
    HIGHLIGHT_QUANTILE,
    1 - TAIL_FRACTION,
  ]);
  const lumaQuantiles = getLevels(lumaCounts, LUMA_FRACTIONS);
  return {
    hazeLevel: blackLevel,
    hazeBlueness: getLevels(blueCounts, [TAIL_FRACTION])[0] - blackLevel,
    whiteLevel,
    highlightLevel,
    ...measureWarmth(grid, {
      brightLuma: 255 * lumaQuantiles[LUMA_QUANTILE_COUNT - 1],
      peakRed: getQuantiles(redCounts, [1 - TAIL_FRACTION])[0],
      peakBlue: getQuantiles(blueCounts, [1 - TAIL_FRACTION])[0],
    }),
    darkSkinShare: darkSkinCount / sampleCount,
    litSkinShare: litSkinCount / sampleCount,
    lumaQuantiles,
  };
}
