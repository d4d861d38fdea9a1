// Usage: npm run build:contact-sheet
import path from "node:path";

import { getSceneStyles } from "../../lib/catalog/styles";
import { runWithGpuRenderer } from "../photos/gpuRenderer";
import type { RenderStyles } from "../photos/photoRenderer";
import { createSheet, type SheetTile } from "../photos/photoSheet";
import { readScenePhotos } from "./scenePhotos";

const PHOTO_DIRECTORY = path.join(__dirname, "sheet-photos");
const OUTPUT_PATH = "docs/images/styles.jpg";
const COLUMN_COUNT = 4;
const TILE_SIZE = { width: 420, height: 280 };
const FONT_SIZE = 20;

function capitalizeWord(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

async function renderTiles(renderStyles: RenderStyles): Promise<SheetTile[]> {
  const photos = await readScenePhotos(PHOTO_DIRECTORY, TILE_SIZE);
  const tiles: SheetTile[] = [];
  for (const { sceneId, bitmap } of photos) {
    const styles = getSceneStyles(sceneId);
    const outputs = await renderStyles(bitmap, styles);
    tiles.push(
      { label: `${capitalizeWord(sceneId)}, unstyled`, bitmap },
      ...styles.map(({ id }, index) => ({
        label: capitalizeWord(id),
        bitmap: outputs[index],
      })),
    );
  }
  return tiles;
}

async function main(): Promise<void> {
  const tiles = await runWithGpuRenderer(renderTiles);
  await createSheet(tiles, COLUMN_COUNT, FONT_SIZE)
    .jpeg({ quality: 80, chromaSubsampling: "4:4:4", mozjpeg: true })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}.`);
}

void main();
