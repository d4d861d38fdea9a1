import type { Style } from "../../lib/catalog/styles";
import { runWithDisposal } from "../../lib/imaging/disposal";
import { getBounds } from "../../lib/imaging/size";
import {
  createOpaqueImage,
  readOpaquePixels,
} from "../../lib/imaging/skiaFactories";
import { analyzeImage } from "../../lib/rendering/analyzeImage";
import {
  createTileContext,
  renderTiles,
} from "../../lib/rendering/renderTiles";
import { compileStyleEffects } from "../../lib/rendering/styleEffects";
import type { Bitmap } from "../../test/bitmap";

export interface StyleWithAtlas extends Style {
  /** The LUT, as a 1089×33 atlas. */
  atlas: Bitmap;
}

type StyleBitmap = (bitmap: Bitmap, styles: StyleWithAtlas[]) => Bitmap[];

/** Returns a function that analyzes a bitmap once and renders each style with the export's code. */
export function createBitmapStyler(): StyleBitmap {
  const context = createTileContext();
  const effects = compileStyleEffects();
  return ({ pixels, ...size }, styles) =>
    runWithDisposal((deferDisposal) => {
      const image = deferDisposal(createOpaqueImage(pixels, size));
      const analysis = analyzeImage(effects, image);
      deferDisposal(analysis.lightMap);
      return styles.map(({ atlas, ...style }) => {
        const lut = deferDisposal(createOpaqueImage(atlas.pixels, atlas));
        const output = renderTiles(context, {
          source: { image, isKnownSrgb: true },
          cropRect: getBounds(size),
          outputSize: size,
          styling: {
            effects,
            analysis,
            style: { ...style, lut },
            grainSeed: 0,
          },
        });
        return {
          ...size,
          pixels: readOpaquePixels(deferDisposal(output).getCanvas(), size),
        };
      });
    });
}
