import sharp from "sharp";

import { createInlineExportRunner } from "../../dev/inlineExportRunner";
import { readBitmap } from "../../test/bitmap";
import {
  createSkiaImage,
  createTestStyle,
  decodeBitmap,
} from "../../test/imageFixtures";
import { drawViewfinderFrame } from "../camera/drawViewfinderFrame";
import { measureSample } from "../camera/viewfinderSample";
import { createViewfinderState } from "../camera/viewfinderState";
import {
  BLANK_STATISTICS,
  type ImageStatistics,
} from "../correction/imageStatistics";
import { readOpaquePixels } from "../imaging/skiaFactories";
import { getMeanDistance } from "../rendering/__tests__/measurements";

const SIZE = { width: 120, height: 160 };
const STYLE = createTestStyle({
  correction: {},
  contrast: 0.3,
  clarity: 0.4,
  vignette: 0.7,
  glow: { strength: 0.3, tint: [1, 0.5, 0] },
});

/** Returns the viewfinder's image once the correction of its first sample has settled. */
async function drawSettledViewfinder(sourceBytes: Uint8Array) {
  const image = createSkiaImage(
    await readBitmap(sharp(sourceBytes).rotate(-90)),
  );
  const state = createViewfinderState(SIZE.width);
  const drawFrame = (statistics: ImageStatistics, now: number) =>
    drawViewfinderFrame(
      state,
      { image, orientation: "left", isMirrored: false },
      {
        style: STYLE,
        thumbnailStyles: [],
        hasWatermark: false,
        deviceOrientation: "up",
        isThrottled: false,
        aspectRatio: "3:4",
        showsUnstyled: false,
      },
      statistics,
      (surface) => surface.makeImageSnapshot(),
      now,
    )!;
  // The first frame has no `sample`.
  drawFrame(BLANK_STATISTICS, 0);
  const { sample } = drawFrame(BLANK_STATISTICS, 33);
  const { styledFrame } = drawFrame(measureSample(sample!), 2000);
  return { ...SIZE, pixels: readOpaquePixels(styledFrame, SIZE) };
}

it.each([
  { flaw: "dim and warm", gains: [0.7, 0.6, 0.44], offset: 0 },
  { flaw: "hazy", gains: [0.8, 0.8, 0.8], offset: 26 },
])(
  "saves a $flaw photo within 0.008 of what the viewfinder shows",
  async ({ gains, offset }) => {
    // The blur removes the detail that the two resampling filters treat differently.
    const sourceBytes = new Uint8Array(
      await sharp("dev/sample-photos/pet-1.jpg")
        .resize(2 * SIZE.width, 2 * SIZE.height)
        .blur(2)
        .linear(gains, [offset, offset, offset])
        .png()
        .toBuffer(),
    );

    const { styled } = await createInlineExportRunner().runExport({
      sourceBytes,
      settings: { aspectRatio: "3:4" },
      style: STYLE,
      maximumLongEdge: SIZE.height,
      hasWatermark: false,
      grainSeed: 0.5,
      measuresSharpness: false,
    });

    expect(
      getMeanDistance(
        await decodeBitmap(styled.bytes),
        await drawSettledViewfinder(sourceBytes),
      ),
    ).toBeLessThanOrEqual(0.008);
  },
);
