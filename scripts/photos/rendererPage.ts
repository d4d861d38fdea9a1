// Runs in Chromium, where Skia's offscreen surfaces use WebGL.
import { fromByteArray, toByteArray } from "base64-js";

import type { Style } from "../../lib/catalog/styles";
import type { Size } from "../../lib/imaging/size";
import type { Bitmap } from "../../test/bitmap";
import { loadSkia } from "../headless/browserSkia";
import { createBitmapStyler } from "./bitmapStyler";

export interface SerializedBitmap extends Size {
  base64: string;
}

interface PageRequest {
  source: SerializedBitmap;
  styles: (Style & { atlas: SerializedBitmap })[];
}

const loadingStyler = loadSkia().then(createBitmapStyler);

function parseBitmap({ base64, ...size }: SerializedBitmap): Bitmap {
  return { ...size, pixels: toByteArray(base64) };
}

/** Returns the pixels of each style in base64. */
async function renderSerializedStyles({
  source,
  styles,
}: PageRequest): Promise<string[]> {
  const styleBitmap = await loadingStyler;
  return styleBitmap(
    parseBitmap(source),
    styles.map((style) => ({ ...style, atlas: parseBitmap(style.atlas) })),
  ).map(({ pixels }) => fromByteArray(pixels));
}

declare global {
  interface Window {
    renderSerializedStyles: typeof renderSerializedStyles;
  }
}

window.renderSerializedStyles = renderSerializedStyles;
