import { mkdir } from "node:fs/promises";
import path from "node:path";

import { DEFAULT_SCENE_ID } from "../../lib/catalog/scenes";
import { getFreeStyle, getStyle, type StyleId } from "../../lib/catalog/styles";
import type { SceneClassifier } from "../../lib/detection/sceneClassifier";
import { limitLongEdge } from "../../lib/imaging/size";
import { createOpaqueImage } from "../../lib/imaging/skiaFactories";
import { openBitmap, readBitmap, type Bitmap } from "../../test/bitmap";
import { getOutputPaths, listPhotoPaths, readPhoto } from "./photoFiles";
import {
  createCorrectionStyle,
  type RenderedStyle,
  type RenderStyles,
} from "./photoRenderer";
import { createSheet, type SheetTile } from "./photoSheet";

const SHEET_NAME = "before-and-after.sheet.png";
const SHEET_COLUMN_COUNT = 6;
const SHEET_TILE_SIDE = 400;
/** Approximates the screen-sized still on which the app classifies an import. */
const CLASSIFIED_LONG_EDGE = 1280;

export interface StyleDirectoryOptions {
  inputDirectory: string;
  outputDirectory: string;
  /** Without it, each photo takes the free style of its detected scene. */
  styleId?: StyleId;
  isCorrectionOnly: boolean;
  hasSheet: boolean;
}

interface PhotoServices {
  renderStyles: RenderStyles;
  classifier: Pick<SceneClassifier, "classifyImage">;
}

async function selectStyle(
  photo: Bitmap,
  { styleId, isCorrectionOnly }: StyleDirectoryOptions,
  { classifier }: PhotoServices,
): Promise<RenderedStyle> {
  if (styleId !== undefined) return getStyle(styleId);
  const copy = await readBitmap(
    openBitmap(photo).resize(limitLongEdge(photo, CLASSIFIED_LONG_EDGE)),
  );
  const image = createOpaqueImage(copy.pixels, copy);
  const sceneId = (await classifier.classifyImage(image)) ?? DEFAULT_SCENE_ID;
  image.dispose();
  return isCorrectionOnly
    ? createCorrectionStyle(sceneId)
    : getFreeStyle(sceneId);
}

async function createTile(label: string, bitmap: Bitmap): Promise<SheetTile> {
  const image = openBitmap(bitmap).resize(SHEET_TILE_SIDE, SHEET_TILE_SIDE, {
    fit: "inside",
  });
  return { label, bitmap: await readBitmap(image) };
}

/** Styles every photo that it can, and returns a message for each one that failed. */
export async function styleDirectory(
  options: StyleDirectoryOptions,
  services: PhotoServices,
): Promise<string[]> {
  const inputDirectory = path.resolve(options.inputDirectory);
  const outputDirectory = path.resolve(options.outputDirectory);
  if (inputDirectory === outputDirectory) {
    throw new Error(
      "outputDirectory must differ from inputDirectory, whose PNG files it would overwrite",
    );
  }
  const outputPrefix =
    path.relative(inputDirectory, outputDirectory) + path.sep;
  const photoPaths = (await listPhotoPaths(inputDirectory)).filter(
    (photoPath) => !photoPath.startsWith(outputPrefix),
  );
  const outputPaths = getOutputPaths(photoPaths);
  const tiles: SheetTile[] = [];
  const failures: string[] = [];

  async function stylePhoto(
    photoPath: string,
    outputPath: string,
  ): Promise<void> {
    const photo = await readPhoto(path.join(inputDirectory, photoPath));
    const style = await selectStyle(photo, options, services);
    const [output] = await services.renderStyles(photo, [style]);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await openBitmap(output)
      .removeAlpha()
      .png({ compressionLevel: 1 })
      .toFile(outputPath);
    const label = `${style.sceneId}, ${options.isCorrectionOnly ? "correction only" : style.id}`;
    console.log(`${photoPath}: ${label}`);
    if (options.hasSheet) {
      tiles.push(
        await createTile(photoPath, photo),
        await createTile(label, output),
      );
    }
  }

  for (const [index, photoPath] of photoPaths.entries()) {
    await stylePhoto(
      photoPath,
      path.join(outputDirectory, outputPaths[index]),
    ).catch((error: Error) => failures.push(`${photoPath}: ${error.message}`));
  }
  if (tiles.length > 0) {
    await createSheet(tiles, SHEET_COLUMN_COUNT).toFile(
      path.join(outputDirectory, SHEET_NAME),
    );
  }
  return failures;
}
