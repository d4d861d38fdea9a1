import { STYLES } from "../../lib/catalog/styles";
import { loadSkia } from "../headless/skia";
import { createCpuRenderer, type RenderStyles } from "../photos/photoRenderer";
import { reportFailure } from "../reportFailure";
import { formatLimits, isWithinLimits } from "./quality/limits";
import { getOklabPixels } from "./quality/oklabPixels";
import {
  measurePhotoRules,
  type Measurement,
  type RenderedPhoto,
} from "./quality/photoRules";
import { readScenePhotos, type ScenePhoto } from "./scenePhotos";

const MEASURED_LONG_EDGE = 128;

/** Grain would count as distance. */
const GRAINLESS_STYLES = STYLES.map((style) => ({ ...style, grain: 0 }));

/** A rule with more measurements than this prints only the lowest and the violations. */
const MAXIMUM_ROW_COUNT = 28;

async function renderPhoto(
  renderStyles: RenderStyles,
  { sceneId, bitmap }: ScenePhoto,
): Promise<RenderedPhoto> {
  const outputs = await renderStyles(bitmap, GRAINLESS_STYLES);
  return {
    sceneId,
    versions: Object.fromEntries([
      ["unstyled", getOklabPixels(bitmap.pixels)],
      ...STYLES.map(({ id }, index) => [
        id,
        getOklabPixels(outputs[index].pixels),
      ]),
    ]),
  };
}

function isViolation({ value, limits }: Measurement): boolean {
  return !isWithinLimits(value, limits);
}

function printRule(name: string, measurements: Measurement[]): void {
  const rows = measurements
    .toSorted((first, second) => first.value - second.value)
    .filter((row, index) => index < MAXIMUM_ROW_COUNT || isViolation(row));
  console.log(`\n${name} (${rows.length} of ${measurements.length})`);
  for (const row of rows) {
    const warning = isViolation(row) ? "  OUTSIDE LIMITS" : "";
    console.log(
      `  ${row.label.padEnd(20)}${row.value.toFixed(4).padStart(7)}  (${formatLimits(row.limits)})${warning}`,
    );
  }
}

async function main(args: string[]): Promise<void> {
  if (args.length !== 1) {
    throw new Error("Usage: npm run measure:styles -- <photoDirectory>");
  }
  const photos = await readScenePhotos(args[0], {
    width: MEASURED_LONG_EDGE,
    height: MEASURED_LONG_EDGE,
    fit: "inside",
  });
  await loadSkia();
  const renderStyles = createCpuRenderer();
  const renderedPhotos: RenderedPhoto[] = [];
  for (const photo of photos) {
    renderedPhotos.push(await renderPhoto(renderStyles, photo));
  }

  const rules = measurePhotoRules(renderedPhotos);
  for (const [name, measurements] of Object.entries(rules)) {
    printRule(name, measurements);
  }
  const violations = Object.values(rules).flat().filter(isViolation);
  if (violations.length > 0) {
    throw new Error(`Measurements outside their limits: ${violations.length}`);
  }
}

main(process.argv.slice(2)).catch(reportFailure);
