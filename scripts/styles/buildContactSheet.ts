// Usage: npm run build:contact-sheet
import { SCENE_IDS, type SceneId } from "../../lib/catalog/scenes";
import { getSceneStyles } from "../../lib/catalog/styles";
import { runWithGpuRenderer } from "../photos/gpuRenderer";
import { readPhoto } from "../photos/photoFiles";
import type { RenderStyles } from "../photos/photoRenderer";
import { createSheet, type SheetTile } from "../photos/photoSheet";

/** docs/styles.md credits these photos. */
const SAMPLE_NAMES: Record<SceneId, string> = {
  general: "general-2",
  food: "food-3",
  portrait: "portrait-1",
  travel: "travel-2",
  pet: "pet-3",
  night: "night-1",
  street: "street-2",
  event: "event-1",
};

const OUTPUT_PATH = "docs/images/styles.jpg";
const COLUMN_COUNT = 8;
const TILE_SIZE = { width: 270, height: 360 };
const FONT_SIZE = 24;

function capitalizeWord(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

async function renderTiles(renderStyles: RenderStyles): Promise<SheetTile[]> {
  const tiles: SheetTile[] = [];
  for (const sceneId of SCENE_IDS) {
    const bitmap = await readPhoto(
      `dev/sample-photos/${SAMPLE_NAMES[sceneId]}.jpg`,
      TILE_SIZE,
    );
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
