import type { Size } from "../imaging/size";
import { getQuantiles } from "./histogram";
import { LUMA_QUANTILE_COUNT, type ImageStatistics } from "./imageStatistics";
import { computeSmoothstep } from "./interpolation";
import { measureWarmth } from "./measureWarmth";

const SAMPLES_PER_AXIS = 72;

/** Returns the byte offsets of a grid of pixels in the centered `regionSize`. */
function listSampleOffsets(size: Size, regionSize: Size): number[] {
  "worklet";
  const listPositions = (axis: keyof Size): number[] => {
    const count = Math.min(SAMPLES_PER_AXIS, size[axis]);
    const start = (size[axis] - regionSize[axis]) / 2;
    return Array.from({ length: count }, (_, index) =>
      Math.floor(start + ((index + 0.5) * regionSize[axis]) / count),
    );
  };
  const columns = listPositions("width");
  return listPositions("height").flatMap((y) =>
    columns.map((x) => (y * size.width + x) * 4),
  );
}

/** Measures the centered `regionSize` of an sRGB image that is reduced to about 224×224. */
export function measureImage(
  rgbaPixels: Uint8Array,
  size: Size,
  regionSize: Size = size,
): ImageStatistics {
  "worklet";
  const offsets = listSampleOffsets(size, regionSize);
  const lumaHistogram = new Float32Array(256);
  const lowestHistogram = new Float32Array(256);
  const highestHistogram = new Float32Array(256);
  const skinHistogram = new Float32Array(256);
  let darkSkinCount = 0;
  for (const offset of offsets) {
    const red = rgbaPixels[offset];
    const green = rgbaPixels[offset + 1];
    const blue = rgbaPixels[offset + 2];
    const luma = Math.round(0.2126 * red + 0.7152 * green + 0.0722 * blue);
    const isSkin =
      red > 1.04 * green && green > 1.04 * blue && red < 2.6 * blue;
    lumaHistogram[luma]++;
    lowestHistogram[Math.min(red, green, blue)]++;
    highestHistogram[Math.max(red, green, blue)]++;
    skinHistogram[isSkin ? blue : 255]++;
    if (isSkin && luma > 25 && luma < 115) darkSkinCount++;
  }

  const getLevels = (histogram: Float32Array, fractions: number[]): number[] =>
    getQuantiles(histogram, fractions).map((code) => code / 255);
  const [blackLevel] = getLevels(lowestHistogram, [0.005]);
  const [skinLevel] = getLevels(skinHistogram, [0.05]);
  const [highlightLevel, whiteLevel] = getLevels(
    highestHistogram,
    [0.95, 0.995],
  );
  return {
    // Where a large area of skin is the darkest part, `blackLevel` is not haze.
    hazeLevel: blackLevel * computeSmoothstep(0, 0.05, skinLevel - blackLevel),
    whiteLevel,
    highlightLevel,
    warmthStops: measureWarmth(
      rgbaPixels,
      offsets,
      getQuantiles(lumaHistogram, [0.9])[0] - 1,
    ),
    darkSkinShare: darkSkinCount / offsets.length,
    lumaQuantiles: getLevels(
      lumaHistogram,
      Array.from(
        { length: LUMA_QUANTILE_COUNT },
        (_, index) => (index + 0.5) / LUMA_QUANTILE_COUNT,
      ),
    ),
  };
}
