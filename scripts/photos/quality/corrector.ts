import type { SceneId } from "../../../lib/catalog/scenes";
import type { CorrectionTargets } from "../../../lib/catalog/styles";
import type { ImageStatistics } from "../../../lib/correction/imageStatistics";
import { IDENTITY_MATRIX } from "../../../lib/imaging/shaders";
import { drawStyledImage } from "../../../lib/rendering/drawStyledImage";
import { compileStyleEffects } from "../../../lib/rendering/styleEffects";
import type { Bitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createSkiaImage,
  createTestStyle,
  getPixel,
  renderBitmap,
} from "../../../test/imageFixtures";
import {
  getOklabPixels,
  type OklabPixels,
} from "../../styles/quality/oklabPixels";

const PROBE_SIZE = { width: 16, height: 16 };

/** Returns the probe of `bitmap`: a grid of its pixels, on which distances are measured. */
export function sampleProbe(bitmap: Bitmap): Bitmap {
  return createBitmap(PROBE_SIZE, (x, y) =>
    getPixel(
      bitmap,
      ((x + 0.5) * bitmap.width) / PROBE_SIZE.width,
      ((y + 0.5) * bitmap.height) / PROBE_SIZE.height,
    ),
  );
}

export type CorrectProbe = (
  probe: Bitmap,
  statistics: ImageStatistics,
  sceneId: SceneId,
) => OklabPixels;

/** Runs the app's shader with the correction alone. The light map marks neither detail nor noise, since a probe has no neighborhoods. */
export function createCorrector(
  correction: Partial<CorrectionTargets> = {},
): CorrectProbe {
  const effects = compileStyleEffects();
  const style = createTestStyle({ correction });
  const lightMap = createSkiaImage(
    createBitmap({ width: 1, height: 1 }, () => [0, 128, 0]),
  );
  return (probe, statistics, sceneId) => {
    const image = createSkiaImage(probe);
    const { pixels } = renderBitmap(PROBE_SIZE, (canvas) =>
      drawStyledImage(
        canvas,
        { image, imageMatrix: IDENTITY_MATRIX, outputSize: PROBE_SIZE },
        {
          effects,
          analysis: { statistics, lightMap },
          style: { ...style, sceneId },
          grainSeed: 0,
        },
      ),
    );
    image.dispose();
    return getOklabPixels(pixels);
  };
}
