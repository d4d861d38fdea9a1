import {
  getPixel,
  listPixels,
  renderBitmap,
} from "../../../test/imageFixtures";
import { isolateWorklet } from "../../../test/isolateWorklet";
import { listLeakedObjects } from "../../../test/trackSkiaObjects";
import type { Size } from "../../imaging/size";
import { drawWatermark, getWatermarkRect } from "../watermark";

const SIZE = { width: 2048, height: 200 };

function renderWatermark(size: Size) {
  return renderBitmap(size, (canvas) =>
    isolateWorklet(drawWatermark)(canvas, size),
  );
}

describe("getWatermarkRect", () => {
  it("is 4% of the long edge, inset by 2% from the bottom right", () => {
    expect(getWatermarkRect({ width: 1536, height: 2048 })).toEqual({
      x: 1536 - 41 - 82,
      y: 2048 - 41 - 82,
      width: 82,
      height: 82,
    });
  });

  it("shrinks to fit a narrow image", () => {
    expect(getWatermarkRect({ width: 60, height: 2048 })).toMatchObject({
      x: 15,
      width: 30,
    });
  });
});

describe("drawWatermark", () => {
  it("draws the symbol in 70% white", () => {
    const { x, y, width, height } = getWatermarkRect(SIZE);

    const [red] = getPixel(
      renderWatermark(SIZE),
      x + 0.65 * width,
      y + 0.5 * height,
    );

    expect(red / 255).toBeCloseTo(0.7, 2);
  });

  it("leaves a 1×1 image unchanged", () => {
    expect(listPixels(renderWatermark({ width: 1, height: 1 }))).toEqual([
      [0, 0, 0],
    ]);
  });

  it("restores the canvas transform", () => {
    renderBitmap(SIZE, (canvas) => {
      canvas.rotate(90, 0, 0);
      const expected = canvas.getTotalMatrix().get();

      drawWatermark(canvas, SIZE);

      expect(canvas.getTotalMatrix().get()).toEqual(expected);
    });
  });

  it("disposes every object that it creates", () => {
    expect(listLeakedObjects(() => renderWatermark(SIZE))).toEqual([]);
  });
});
