import { randomLcg } from "d3-random";
import path from "node:path";
import { parseArgs } from "node:util";

import { runWithDisposal } from "../../lib/imaging/disposal";
import { measureSharpness } from "../../lib/imaging/measureSharpness";
import { createOpaqueImage } from "../../lib/imaging/skiaFactories";
import { createSmallImage } from "../../lib/rendering/exportSource";
import type { Bitmap } from "../../test/bitmap";
import { loadSkia } from "../headless/skia";
import { listPhotoPaths, readPhoto } from "../photos/photoFiles";
import {
  BLUR_KINDS,
  FRAME_LONG_EDGE,
  SHIFT_RANGE,
  simulateBurst,
} from "./simulateBurst";

const USAGE =
  "npm run measure:sharpness -- <photo directory> [--seed <integer>]";
const PHOTO_LONG_EDGE = FRAME_LONG_EDGE + SHIFT_RANGE;

/** Measures the same small copy as `renderExport`. */
function measureFrame(frame: Bitmap): number {
  return runWithDisposal((deferDisposal) => {
    const image = deferDisposal(createOpaqueImage(frame.pixels, frame));
    return measureSharpness(deferDisposal(createSmallImage(image)));
  });
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: "string", default: "1" } },
  });
  if (positionals.length !== 1) throw new Error(`Usage: ${USAGE}`);
  const [directory] = positionals;
  const photoPaths = await listPhotoPaths(directory);
  const randomSource = randomLcg(Number(values.seed));
  await loadSkia();

  const correctCounts = { motion: 0, defocus: 0 };
  for (const photoPath of photoPaths) {
    const photo = await readPhoto(path.join(directory, photoPath), {
      width: PHOTO_LONG_EDGE,
      height: PHOTO_LONG_EDGE,
      fit: "inside",
    });
    for (const kind of BLUR_KINDS) {
      const [expected, ...others] = (
        await simulateBurst(photo, kind, randomSource)
      ).map(measureFrame);
      if (expected > Math.max(...others)) correctCounts[kind]++;
      else console.log(`Wrong frame: ${photoPath}, ${kind} blur`);
    }
  }
  for (const kind of BLUR_KINDS)
    console.log(
      `Right frame with ${kind} blur: ${correctCounts[kind]} of ${photoPaths.length} bursts`,
    );
}

void main();
