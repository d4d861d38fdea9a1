import sharp, { type OverlayOptions, type Sharp } from "sharp";

import type { Bitmap } from "../../test/bitmap";

const FONT_PATH =
  require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf");
const GAP = 8;

export interface SheetTile {
  label: string;
  bitmap: Bitmap;
}

/** Escapes `text` for Pango markup. */
function escapeMarkup(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** Arranges `tiles` in rows, each above its label, in cells that fit the largest. */
export function createSheet(
  tiles: SheetTile[],
  columnCount: number,
  fontSize = 16,
): Sharp {
  const tileWidth = Math.max(...tiles.map(({ bitmap }) => bitmap.width));
  const overlays: OverlayOptions[] = [];
  let top = GAP;
  for (let start = 0; start < tiles.length; start += columnCount) {
    const row = tiles.slice(start, start + columnCount);
    row.forEach(({ label, bitmap: { pixels, ...size } }, columnIndex) => {
      const left = GAP + columnIndex * (tileWidth + GAP);
      const text = {
        text: `<span foreground="white">${escapeMarkup(label)}</span>`,
        font: `Inter Medium ${fontSize}`,
        fontfile: FONT_PATH,
        width: tileWidth,
        wrap: "char" as const,
        rgba: true,
      };
      overlays.push(
        {
          input: Buffer.from(pixels),
          raw: { ...size, channels: 4 },
          left,
          top,
        },
        { input: { text }, left, top: top + size.height + GAP },
      );
    });
    top +=
      Math.max(...row.map(({ bitmap }) => bitmap.height)) + fontSize + 3 * GAP;
  }
  const width = GAP + Math.min(columnCount, tiles.length) * (tileWidth + GAP);
  return sharp({
    create: { width, height: top, channels: 3, background: "#1c1c1e" },
    limitInputPixels: false,
  }).composite(overlays);
}
