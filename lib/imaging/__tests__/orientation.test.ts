import {
  createQuadrantBitmap,
  createSkiaImage,
  getPixel,
  QUADRANT_COLORS,
  renderBitmap,
} from "../../../test/imageFixtures";
import { isolateWorklet } from "../../../test/isolateWorklet";
import { getCoverMatrix } from "../orientation";

const image = createSkiaImage(createQuadrantBitmap({ width: 40, height: 20 }));
const OUTPUT_SIZE = { width: 10, height: 10 };

describe("getCoverMatrix", () => {
  it.each([
    { orientation: "up", isMirrored: false, quadrantIndex: 0 },
    { orientation: "left", isMirrored: false, quadrantIndex: 2 },
    { orientation: "down", isMirrored: false, quadrantIndex: 3 },
    { orientation: "right", isMirrored: false, quadrantIndex: 1 },
    { orientation: "up", isMirrored: true, quadrantIndex: 1 },
    { orientation: "left", isMirrored: true, quadrantIndex: 0 },
  ] as const)(
    "covers the top left with quadrant $quadrantIndex for $orientation, mirrored: $isMirrored",
    ({ quadrantIndex, ...transform }) => {
      const output = renderBitmap(OUTPUT_SIZE, (canvas) => {
        canvas.concat(
          isolateWorklet(getCoverMatrix)({ image, ...transform }, OUTPUT_SIZE),
        );
        canvas.drawImage(image, 0, 0);
      });

      expect(getPixel(output, 0, 0)).toEqual(QUADRANT_COLORS[quadrantIndex]);
    },
  );
});
