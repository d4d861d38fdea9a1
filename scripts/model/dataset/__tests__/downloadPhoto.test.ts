import sharp from "sharp";

import { readBitmap } from "../../../../test/bitmap";
import { downloadPhoto } from "../downloadPhoto";
import type { ManifestRow } from "../manifest";

const ROW: ManifestRow = {
  split: "train",
  label: "food",
  name: "rice.jpg",
  width: 16,
  height: 32,
  source: "Recipes",
  repository: "owner/recipes",
  commit: "abc",
  path: "images/rice #1.png",
  license: "MIT",
};
const PHOTO_URL =
  "https://github.com/owner/recipes/raw/abc/images/rice%20%231.png";

beforeEach(async () => {
  // 64×64 and white, except for the 8 black columns on the left.
  const bytes = await sharp({
    create: { width: 56, height: 64, channels: 3, background: "white" },
  })
    .extend({ left: 8, background: "black" })
    .png()
    .toBuffer();
  jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(async (url) =>
      url === PHOTO_URL
        ? new Response(new Uint8Array(bytes))
        : new Response(null, { status: 404 }),
    );
});

async function downloadBitmap(overrides: Partial<ManifestRow> = {}) {
  return readBitmap(sharp(await downloadPhoto({ ...ROW, ...overrides })));
}

it("the photo has the size in the manifest", async () => {
  expect(await downloadBitmap()).toMatchObject({ width: 16, height: 32 });
});

it("an original with another aspect ratio is cropped to its center", async () => {
  const { pixels } = await downloadBitmap();
  expect(pixels[0]).toBeGreaterThan(240);
});

it("an original that was stretched to a square keeps its edges", async () => {
  const repository = "hai4h/cnn-edge-detection";
  jest.mocked(fetch).mockResolvedValueOnce(await fetch(PHOTO_URL));
  const { pixels } = await downloadBitmap({ repository });
  expect(pixels[0]).toBeLessThan(15);
});

it("an xywh fragment selects a region of the original", async () => {
  const { pixels } = await downloadBitmap({
    path: `${ROW.path}#xywh=0,20,8,16`,
  });
  expect(pixels[0]).toBeLessThan(15);
});

it("a failed download names the URL and the status", async () => {
  await expect(downloadBitmap({ path: "gone.jpg" })).rejects.toThrow(
    "raw/abc/gone.jpg returned status 404",
  );
});
