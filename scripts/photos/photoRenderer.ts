import sharp from "sharp";

import type { SceneId } from "../../lib/catalog/scenes";
import { getFreeStyle, type Style } from "../../lib/catalog/styles";
import { readBitmap, type Bitmap } from "../../test/bitmap";
import { createLutAtlas } from "../../test/imageFixtures";
import { NEUTRAL_UNIFORMS } from "../../test/neutralStyle";
import { getLutPath } from "../styles/lutFile";
import { createBitmapStyler, type StyleWithAtlas } from "./bitmapStyler";

/** Without `atlas`, the bundled LUT of the style's `id` applies. */
export type RenderedStyle = Style & Partial<StyleWithAtlas>;

/** Corrects and styles the opaque `source` at its own size, once for each of `styles`. */
export type RenderStyles = (
  source: Bitmap,
  styles: RenderedStyle[],
) => Promise<Bitmap[]>;

export async function loadAtlas(style: RenderedStyle): Promise<StyleWithAtlas> {
  const lutPath = getLutPath(style.id);
  return { ...style, atlas: style.atlas ?? (await readBitmap(sharp(lutPath))) };
}

/**
 * Renders in this process, which suits tests and thumbnails. For photos, use
 * `runWithGpuRenderer`. Outside Jest, call `loadSkia` first.
 */
export function createCpuRenderer(): RenderStyles {
  const styleBitmap = createBitmapStyler();
  return async (source, styles) =>
    styleBitmap(source, await Promise.all(styles.map(loadAtlas)));
}

/** Returns a style that applies the correction of `sceneId` and nothing else. */
export function createCorrectionStyle(sceneId: SceneId): RenderedStyle {
  return {
    ...getFreeStyle(sceneId),
    ...NEUTRAL_UNIFORMS,
    correction: undefined,
    atlas: createLutAtlas(),
  };
}
