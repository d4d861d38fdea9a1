import sharp, { type Sharp } from "sharp";

import { readBitmap } from "../../../test/bitmap";
import { createBitmap, createSkiaImage } from "../../../test/imageFixtures";
import { measureSharpness } from "../measureSharpness";

async function measurePhoto(transform = (image: Sharp) => image) {
  const photo = await sharp("dev/sample-photos/food-2.jpg")
    .resize(128)
    .png()
    .toBuffer();
  return measureSharpness(
    createSkiaImage(await readBitmap(transform(sharp(photo)))),
  );
}

it.each([
  ["horizontal", [0, 0, 0, 1, 2, 1, 0, 0, 0]],
  ["vertical", [0, 1, 0, 0, 2, 0, 0, 1, 0]],
])("scores a frame with %s motion blur lower", async (_direction, kernel) => {
  const blurred = await measurePhoto((image) =>
    image.convolve({ width: 3, height: 3, kernel }),
  );

  expect(blurred / (await measurePhoto())).toBeLessThan(0.7);
});

it("scores a darker exposure of a frame the same", async () => {
  const darker = await measurePhoto((image) => image.linear(0.7, 0));

  expect(darker / (await measurePhoto())).toBeCloseTo(1, 1);
});

it("scores a black frame 0", () => {
  const bitmap = createBitmap({ width: 8, height: 8 }, () => [0, 0, 0]);

  expect(measureSharpness(createSkiaImage(bitmap))).toBe(0);
});
