import { drawViewfinderFrame } from "../../lib/camera/drawViewfinderFrame";
import { createSurfaceOutput } from "../../lib/camera/surfaceOutput";
import { createViewfinderState } from "../../lib/camera/viewfinderState";
import { BLANK_STATISTICS } from "../../lib/correction/imageStatistics";
import {
  createQuadrantBitmap,
  createSkiaImage,
  createTestStyle,
  decodeBitmap,
  getQuadrantError,
} from "../../test/imageFixtures";
import { isolateWorklet } from "../../test/isolateWorklet";
import { snapshotSurface } from "../snapshotSurface";

const SIZE = { width: 48, height: 64 };

it("gives an isolated viewfinder the frame that it drew", async () => {
  const image = createSkiaImage(createQuadrantBitmap(SIZE));
  const style = createTestStyle();

  const result = isolateWorklet(drawViewfinderFrame)(
    isolateWorklet(createViewfinderState)(SIZE),
    { image, orientation: "up", isMirrored: false },
    {
      style,
      thumbnailStyles: [style],
      hasWatermark: true,
      deviceOrientation: "up",
      isThrottled: false,
    },
    BLANK_STATISTICS,
    isolateWorklet(snapshotSurface),
    0,
  );

  const bitmap = await decodeBitmap(result!.styledFrame.encodeToBytes());
  expect(getQuadrantError(bitmap)).toBeLessThanOrEqual(2);
});

it("waits for the GPU to finish", () => {
  const { surface } = createSurfaceOutput(SIZE);
  const flush = jest.spyOn(surface, "flush");

  snapshotSurface(surface);

  expect(flush).toHaveBeenCalledWith(true);
});
