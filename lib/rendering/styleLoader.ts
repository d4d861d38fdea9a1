import { Skia, type SkImage } from "@shopify/react-native-skia";

import { LUT_ASSETS } from "../catalog/lutAssets";
import type { SceneId } from "../catalog/scenes";
import { getSceneStyles, getStyle, type StyleId } from "../catalog/styles";
import { runWithDisposal } from "../imaging/disposal";
import {
  createOpaqueImage,
  getSkiaSize,
  readOpaquePixels,
} from "../imaging/skiaFactories";
import type { AssetReader } from "../storage/assetReader";
import type { LoadedStyle } from "./drawStyledImage";

export interface StyleLoader {
  /** Decodes the style's LUT on first use and keeps it (144 kB a style). */
  loadStyle(styleId: StyleId): Promise<LoadedStyle>;
  loadSceneStyles(sceneId: SceneId): Promise<LoadedStyle[]>;
}

/** Skia would otherwise defer decoding to the first draw, on the UI thread. */
function decodeImageEagerly(pngBytes: Uint8Array): SkImage | null {
  return runWithDisposal((deferDisposal) => {
    const lazyImage = Skia.Image.MakeImageFromEncoded(
      deferDisposal(Skia.Data.fromBytes(pngBytes)),
    );
    if (lazyImage === null) return null;
    const size = getSkiaSize(deferDisposal(lazyImage));
    return createOpaqueImage(readOpaquePixels(lazyImage, size), size);
  });
}

export function createStyleLoader(assetReader: AssetReader): StyleLoader {
  const stylesById = new Map<StyleId, Promise<LoadedStyle>>();

  async function readStyle(styleId: StyleId): Promise<LoadedStyle> {
    const lut = decodeImageEagerly(
      await assetReader.readAssetBytes(LUT_ASSETS[styleId]),
    );
    if (lut === null)
      throw new Error(`Failed to decode the LUT of styleId "${styleId}"`);
    return { ...getStyle(styleId), lut };
  }

  function loadStyle(styleId: StyleId): Promise<LoadedStyle> {
    const style = stylesById.get(styleId) ?? readStyle(styleId);
    stylesById.set(styleId, style);
    // The caller gets the rejection, and the next call tries again.
    style.catch(() => stylesById.delete(styleId));
    return style;
  }

  return {
    loadStyle,
    loadSceneStyles: (sceneId) =>
      Promise.all(getSceneStyles(sceneId).map(({ id }) => loadStyle(id))),
  };
}
