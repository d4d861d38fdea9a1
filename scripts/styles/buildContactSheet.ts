import type { Bitmap } from "../../test/bitmap";

// Usage: npm run build:contact-sheet
import sharp, { type OverlayOptions } from "sharp";

import { SCENE_IDS, type SceneId } from "../../lib/catalog/scenes";
import { getSceneStyles } from "../../lib/catalog/styles";
import { loadSkia } from "../headless/skia";
import { readBitmap, renderStyle, } from "./styleRenderer";

interface Tile {
  label: string;
  bitmap: Bitmap;
}

/** docs/styles.md credits these photos. */
const SAMPLE_NAMES: Record<SceneId, string> = {
  general: "general-2",
  food: "food-3",
  portrait: "portrait-2",
  travel: "travel-1",
  pet: "pet-1",
  night: "night-1",
  street: "street-2",
  event: "event-1",
};

const OUTPUT_PATH = "docs/images/styles.jpg";
const FONT_PATH =
  require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf");

const COLUMN_COUNT = 8;
const TILE_SIZE = { width: 270, height: 360 };
const GAP = 8;
const LABEL_HEIGHT = 44;
const CELL_WIDTH = TILE_SIZE.width + GAP;
const CELL_HEIGHT = TILE_SIZE.height + LABEL_HEIGHT + GAP;

function capitalizeWord(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

async function renderSceneTiles(sceneId: SceneId): Promise<Tile[]> {
  const source = await readBitmap(
    `dev/sample-photos/${SAMPLE_NAMES[sceneId]}.jpg`,
    TILE_SIZE,
  );
  const tiles = [
    { label: `${capitalizeWord(sceneId)}, unstyled`, bitmap: source },
  ];
  for (const style of getSceneStyles(sceneId)) {
    tiles.push({
      label: capitalizeWord(style.id),
      bitmap: await renderStyle(source, style),
    });
  }
  return tiles;
}

function createOverlays(
  { label, bitmap }: Tile,
  tileIndex: number,
): OverlayOptions[] {
  const left = GAP + (tileIndex % COLUMN_COUNT) * CELL_WIDTH;
  const top = GAP + Math.floor(tileIndex / COLUMN_COUNT) * CELL_HEIGHT;
  const text = {
    text: `<span foreground="white">${label}</span>`,
    font: "Inter Medium 24",
    fontfile: FONT_PATH,
    rgba: true,
  };
  return [
    {
      input: Buffer.from(bitmap.pixels),
      raw: { ...TILE_SIZE, channels: 4 },
      left,
      top,
    },
    { input: { text }, left, top: top + TILE_SIZE.height + GAP },
  ];
}

async function main(): Promise<void> {
  await loadSkia();
  const tiles = (await Promise.all(SCENE_IDS.map(renderSceneTiles))).flat();
  const width = GAP + COLUMN_COUNT * CELL_WIDTH;
  const height = GAP + Math.ceil(tiles.length / COLUMN_COUNT) * CELL_HEIGHT;
  await sharp({ create: { width, height, channels: 3, background: "#1c1c1e" } })
    .composite(tiles.flatMap(createOverlays))
    .jpeg({ quality: 80, chromaSubsampling: "4:4:4", mozjpeg: true })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}.`);
}

void main();
