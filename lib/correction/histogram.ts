export function getTotalWeight(histogram: Uint32Array): number {
  "worklet";
  return histogram.reduce((sum, weight) => sum + weight, 0);
}

/** Returns the bin index, interpolated, below which each of the ascending `fractions` of the total weight lies. */
export function getQuantiles(
  histogram: Uint32Array,
  fractions: number[],
): number[] {
  "worklet";
  const totalWeight = getTotalWeight(histogram);
  let binIndex = 0;
  let weightBelow = 0;
  return fractions.map((fraction) => {
    const weight = fraction * totalWeight;
    while (weightBelow + histogram[binIndex] < weight) {
      weightBelow += histogram[binIndex++];
    }
    return binIndex - 0.5 + (weight - weightBelow) / histogram[binIndex];
  });
}
