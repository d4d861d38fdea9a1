import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";

import type { SceneId } from "../detection/scenes";
import type { AssetReader } from "../services";
import type { LoadedStyle } from "./drawStyledImage";
import { LUT_ASSETS } from "./lutAssets";
import { getSceneStyles, getStyle, type StyleId } from "./styles";

export interface StyleLoader {
  /** Decodes the style's LUT on first use and keeps it (144 kB a style). */
  loadStyle(styleId: StyleId): Promise<LoadedStyle>;
  loadSceneStyles(sceneId: SceneId): Promise<LoadedStyle[]>;
}

/** Skia would otherwise defer decoding to the first draw, on the UI thread. */
function decodeEagerly(pngBytes: Uint8Array): SkImage | null {
  const lazyImage = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(pngBytes),
  );
  if (lazyImage === null) return null;
  const info = {
    width: lazyImage.width(),
    height: lazyImage.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const pixels = lazyImage.readPixels(0, 0, info) as Uint8Array | null;
  lazyImage.dispose();
  return (
    pixels &&
    Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), info.width * 4)
  );
}

export function createStyleLoader(assetReader: AssetReader): StyleLoader {
  const stylesById = new Map<StyleId, Promise<LoadedStyle>>();

  async function readStyle(styleId: StyleId): Promise<LoadedStyle> {
    const lut = decodeEagerly(
      await assetReader.readAssetBytes(LUT_ASSETS[styleId]),
    );
    if (lut === null)
      throw new Error(`Failed to decode the LUT of styleId "${styleId}"`);
    const { contrast, grain, vignette } = getStyle(styleId);
    return { id: styleId, contrast, grain, vignette, lut };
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
