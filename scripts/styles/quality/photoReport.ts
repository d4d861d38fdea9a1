import { STYLES, type Style } from "../../../lib/catalog/styles";
import { GRADES } from "../grades";
import { isMonochrome } from "../grading/grade";
import type { Bitmap } from "../styleRenderer";
import { formatLimits, isWithinLimits, type Limits } from "./limits";
import {
  getOklabPixels,
  measureMeanDistance,
  renderOklabPixels,
  type OklabPixels,
} from "./photoDistances";

interface RenderedStyle extends Style {
  pixels: OklabPixels;
}

interface PairRule {
  name: string;
  includesPair: (first: Style, second: Style) => boolean;
  limits: Limits;
}

const PAIR_RULES: PairRule[] = [
  {
    name: "styles of one scene",
    includesPair: (first, second) => first.sceneId === second.sceneId,
    limits: { minimum: 0.03 },
  },
  {
    name: "paid styles",
    includesPair: (first, second) => !first.isFree && !second.isFree,
    limits: { minimum: 0.02 },
  },
  {
    name: "free styles",
    includesPair: (first, second) => first.isFree && second.isFree,
    limits: { maximum: 0.04 },
  },
];

/** Prints how far each style is from the unstyled `photos` and from the other styles. */
export async function printPhotoReport(photos: Bitmap[]): Promise<void> {
  const styles: RenderedStyle[] = [];
  for (const style of STYLES) {
    styles.push({ ...style, pixels: await renderOklabPixels(photos, style) });
  }

  console.log(`\nStrength: mean ΔE from ${photos.length} unstyled photos`);
  const unstyledPixels = getOklabPixels(photos);
  for (const style of styles) {
    printDistance(
      style.id,
      measureMeanDistance(unstyledPixels, style.pixels),
      getStrengthLimits(style),
    );
  }

  PAIR_RULES.forEach((rule) => printPairs(styles, rule));
}

function getStrengthLimits(style: Style): Limits {
  if (style.isFree) {
    return { minimum: 0.02, maximum: 0.04 };
  }
  return isMonochrome(GRADES[style.id])
    ? { minimum: 0.04 }
    : { minimum: 0.04, maximum: 0.09 };
}

/** Prints the nearest pair, the farthest pair and every pair outside the limits. */
function printPairs(styles: RenderedStyle[], rule: PairRule): void {
  const pairs = styles
    .flatMap((first, index) =>
      styles
        .slice(index + 1)
        .filter((second) => rule.includesPair(first, second))
        .map((second) => ({
          label: `${first.id}, ${second.id}`,
          distance: measureMeanDistance(first.pixels, second.pixels),
        })),
    )
    .sort((first, second) => first.distance - second.distance);

  console.log(
    `\nDistinctness: mean ΔE of ${pairs.length} pairs of ${rule.name}`,
  );
  pairs.forEach(({ label, distance }, index) => {
    const isExtreme = index === 0 || index === pairs.length - 1;
    if (isExtreme || !isWithinLimits(distance, rule.limits)) {
      printDistance(label, distance, rule.limits);
    }
  });
}

function printDistance(label: string, distance: number, limits: Limits): void {
  const warning = isWithinLimits(distance, limits) ? "" : "  OUTSIDE LIMITS";
  console.log(
    `  ${label.padEnd(20)}${distance.toFixed(4)}  (${formatLimits(limits)})${warning}`,
  );
}
