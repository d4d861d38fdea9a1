import * as statistics from "simple-statistics";

import { createInlineStillRunner } from "../../../dev/inlineExportRunner";
import type { Bitmap } from "../../../test/bitmap";
import {
  createBitmap,
  createQuadrantBitmap,
  createTestStyle,
  encodeBitmap,
  getColorError,
  getPixel,
  getQuadrantError,
  listPixels,
  QUADRANT_COLORS,
  renderBitmap,
} from "../../../test/imageFixtures";
import { listLeakedObjects } from "../../../test/trackSkiaObjects";
import { getBounds } from "../../imaging/size";
import { recordStill, type LoadedPane } from "../recordStill";
import { disposeStill, type Still } from "../renderStill";
import { drawWatermark } from "../watermark";

const SIZE = { width: 24, height: 32 };
const UNSTYLED_PANE: LoadedPane = { rect: getBounds(SIZE), style: null };
const runner = createInlineStillRunner();

async function createStill(
  bitmap: Bitmap = createQuadrantBitmap(),
  configureOutput?: Parameters<typeof encodeBitmap>[1],
) {
  return runner.runStill({
    sourceBytes: await encodeBitmap(bitmap, configureOutput),
    settings: { aspectRatio: null },
    maximumLongEdge: SIZE.height,
  });
}

function drawPanes(still: Still, panes = [UNSTYLED_PANE]) {
  return renderBitmap(SIZE, (canvas) =>
    canvas.drawPicture(recordStill(still, panes, 3)),
  );
}

it("converts a Display P3 source to sRGB", async () => {
  const still = await createStill(createQuadrantBitmap(), (image) =>
    image.withIccProfile("p3").png(),
  );

  expect(getQuadrantError(drawPanes(still))).toBeLessThanOrEqual(4);
});

it("averages stripes that are finer than its pixels", async () => {
  const stripes = createBitmap({ width: 225, height: 300 }, (x) =>
    x % 2 === 0 ? [0, 0, 0] : [255, 255, 255],
  );

  const output = drawPanes(await createStill(stripes));

  expect(statistics.standardDeviation(listPixels(output).flat())).toBeLessThan(
    5,
  );
});

it("averages fine stripes in a pane slightly larger than smallImage", async () => {
  const stripes = createBitmap({ width: 1600, height: 40 }, (x) =>
    x % 2 === 0 ? [0, 0, 0] : [255, 255, 255],
  );
  const still = await runner.runStill({
    sourceBytes: await encodeBitmap(stripes),
    settings: { aspectRatio: null },
    maximumLongEdge: null,
  });
  const rect = getBounds({ width: 520, height: 13 });

  const output = renderBitmap(rect, (canvas) =>
    canvas.drawPicture(recordStill(still, [{ rect, style: null }], 1)),
  );

  expect(statistics.standardDeviation(listPixels(output).flat())).toBeLessThan(
    5,
  );
});

it("crops the still to cover a pane of another aspect ratio", async () => {
  const bands = createBitmap({ width: 32, height: 16 }, (x) =>
    x < 8 || x >= 24 ? [0, 0, 0] : [200, 200, 200],
  );

  const output = drawPanes(await createStill(bands));

  expect(Math.min(...listPixels(output).flat())).toBeGreaterThan(190);
});

it("applies each pane's style only inside its clipRect", async () => {
  const style = createTestStyle({}, () => [255, 255, 255]);
  const clipRect = getBounds({ ...SIZE, width: SIZE.width / 2 });

  const output = drawPanes(await createStill(), [
    UNSTYLED_PANE,
    { ...UNSTYLED_PANE, clipRect, style },
  ]);

  expect(getPixel(output, 6, 8)).toEqual([255, 255, 255]);
  expect(
    getColorError(getPixel(output, 18, 8), QUADRANT_COLORS[1]),
  ).toBeLessThanOrEqual(4);
});

it("draws the same watermark as an export", async () => {
  const size = { width: 300, height: 400 };
  const still = await createStill(createBitmap(size, () => [0, 0, 0]));
  const pane = { rect: getBounds(size), style: null, hasWatermark: true };
  const expected = listPixels(
    renderBitmap(size, (canvas) => drawWatermark(canvas, size)),
  );

  const output = renderBitmap(size, (canvas) =>
    canvas.drawPicture(recordStill(still, [pane], 1)),
  );

  const errors = listPixels(output).map((color, index) =>
    getColorError(color, expected[index]),
  );
  expect(statistics.max(errors)).toBeLessThanOrEqual(4);
});

it("records a picture that outlives the still", async () => {
  const still = await createStill();
  const picture = recordStill(
    still,
    [{ ...UNSTYLED_PANE, style: createTestStyle() }],
    1,
  );

  disposeStill(still);

  const output = renderBitmap(SIZE, (canvas) => canvas.drawPicture(picture));
  expect(getQuadrantError(output)).toBeLessThanOrEqual(4);
});

it("leaves only the picture to dispose after recording", async () => {
  const still = await createStill();
  const pane = {
    ...UNSTYLED_PANE,
    style: createTestStyle(),
    hasWatermark: true,
  };

  expect(
    listLeakedObjects(() => recordStill(still, [pane], 1).dispose()),
  ).toEqual([]);
});
