import { max, mean, quantile } from "simple-statistics";

import { SCENE_IDS } from "../../lib/catalog/scenes";
import { getFreeStyle } from "../../lib/catalog/styles";
import { loadSkia } from "../headless/skia";
import { reportFailure } from "../reportFailure";
import { measureMeanDistance } from "../styles/quality/oklabPixels";
import { readScenePhotos, type ScenePhoto } from "../styles/scenePhotos";
import { createCpuRenderer } from "./photoRenderer";
import { createCorrector } from "./quality/corrector";
import {
  applyDegradation,
  correctPhoto,
  DEGRADATIONS,
  measureRemoval,
} from "./quality/degradations";
import { measureFrameChange, measureSettlingTime } from "./quality/stability";
import { measureHalo, measureSkinShift } from "./quality/testCharts";

/** The size at which the app measures a still. */
const RESIZE_OPTIONS = {
  width: 256,
  height: 256,
  fit: "inside",
  kernel: "linear",
} as const;
/** The viewfinder is simulated on about this many photos. */
const SIMULATED_PHOTO_COUNT = 100;

function formatDistribution(values: number[], digitCount: number): string {
  const [median, high, maximum] = [
    ...quantile(values, [0.5, 0.9]),
    max(values),
  ].map((value) => value.toFixed(digitCount));
  return `median ${median}, 90th percentile ${high}, maximum ${maximum}`;
}

function printDegradationRemoval(photos: ScenePhoto[]): void {
  const correctProbe = createCorrector({ maximumShadowStops: 0 });
  const originals = photos.map((photo) => correctPhoto(correctProbe, photo));
  for (const [name, degradation] of Object.entries(DEGRADATIONS)) {
    const percentages = photos.map((photo, index) => {
      const degraded = correctPhoto(correctProbe, {
        ...photo,
        bitmap: applyDegradation(photo.bitmap, degradation),
      });
      return 100 * measureRemoval(originals[index], degraded, degradation);
    });
    const foodPercentages = percentages.filter(
      (_, index) => photos[index].sceneId === "food",
    );
    console.log(
      `Removed, ${name}: ${mean(percentages).toFixed(1)}%; Food ${mean(foodPercentages).toFixed(1)}%`,
    );
  }
  const distances = originals.map(({ before, after }) =>
    measureMeanDistance(before, after),
  );
  console.log(
    `ΔE on ${photos.length} unaltered photos: ${formatDistribution(distances, 4)}`,
  );
}

function printStability(allPhotos: ScenePhoto[]): void {
  const correctProbe = createCorrector();
  const stride = Math.ceil(allPhotos.length / SIMULATED_PHOTO_COUNT);
  const photos = allPhotos.filter((_, index) => index % stride === 0);
  const changes = photos.map((photo) =>
    measureFrameChange(correctProbe, photo),
  );
  console.log(
    `Largest ΔE between hand-held frames of ${photos.length} photos: ${formatDistribution(changes, 4)}`,
  );
  const times = photos.map((photo, index) =>
    measureSettlingTime(correctProbe, photos.at(index - 1)!.bitmap, photo),
  );
  console.log(
    `Milliseconds to 90% after a cut: ${formatDistribution(times, 0)}`,
  );
}

async function printCharts(): Promise<void> {
  const renderStyles = createCpuRenderer();
  const halo = await measureHalo(renderStyles, SCENE_IDS.map(getFreeStyle));
  console.log(`Largest halo in a free style: ${halo.toFixed(4)} L`);
  const { hueDegrees, lightness } = await measureSkinShift(renderStyles);
  console.log(
    `Largest skin shift: ${hueDegrees.toFixed(1)}°, ${lightness.toFixed(3)} L`,
  );
}

async function main(): Promise<void> {
  if (process.argv.length !== 3) {
    throw new Error("Usage: npm run measure:correction -- <photoDirectory>");
  }
  const photos = await readScenePhotos(process.argv[2], RESIZE_OPTIONS);
  await loadSkia();
  // Night is meant to stay dark and lamplit.
  printDegradationRemoval(photos.filter(({ sceneId }) => sceneId !== "night"));
  printStability(photos);
  await printCharts();
}

main().catch(reportFailure);
