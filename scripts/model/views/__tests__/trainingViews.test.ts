import { randomLcg } from "d3-random";
import * as fc from "fast-check";

import { sampleCrop } from "../trainingViews";

const edgeArbitrary = fc.integer({ min: 448, max: 672 });
const cropArbitrary = fc
  .record({
    size: fc.record({ width: edgeArbitrary, height: edgeArbitrary }),
    aspectRatio: fc.constantFrom(3 / 4, 4 / 3),
    seed: fc.nat(),
  })
  .map(({ size, aspectRatio, seed }) => ({
    size,
    aspectRatio,
    crop: sampleCrop(size, aspectRatio, randomLcg(seed)),
  }));

it("a crop lies within the photo", () => {
  fc.assert(
    fc.property(cropArbitrary, ({ size, crop }) => {
      expect(Math.min(crop.left, crop.top)).toBeGreaterThanOrEqual(0);
      expect(crop.left + crop.width).toBeLessThanOrEqual(size.width);
      expect(crop.top + crop.height).toBeLessThanOrEqual(size.height);
    }),
  );
});

it("a crop has the frame's aspect ratio, whatever the photo's", () => {
  fc.assert(
    fc.property(cropArbitrary, ({ aspectRatio, crop }) => {
      expect(crop.width / crop.height).toBeCloseTo(aspectRatio, 1);
    }),
  );
});
