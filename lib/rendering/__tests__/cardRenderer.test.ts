import type { Bitmap } from "../../../test/bitmap";
import { FakePhone } from "../../../test/fakes/phone.fake";
import {
  createBitmap,
  decodeBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
  type Rgb,
} from "../../../test/imageFixtures";
import { createGrayJpeg, getImageSize } from "../../../test/skiaFixtures";
import type { Rect } from "../../imaging/aspectRatio";
import { FOOTER_RECT, getCardLayout } from "../cardLayout";
import { renderCard, type CardRequest } from "../cardRenderer";

const RED: Rgb = [200, 40, 40];
const GREEN: Rgb = [40, 170, 70];
const PHOTO_SIZE = { width: 90, height: 120 };
const LAYOUT = getCardLayout(PHOTO_SIZE);

async function renderFiles(
  before: Uint8Array,
  after: Uint8Array,
  overrides: Partial<CardRequest> = {},
) {
  const services = new FakePhone().createServices();
  await services.fileStore.writeBytes("test/before", before);
  await services.fileStore.writeBytes("test/after", after);
  const request: CardRequest = {
    beforePath: "test/before",
    aspectRatio: null,
    afterPath: "test/after",
    afterSize: getImageSize(after),
    beforeLabel: "Before",
    afterLabel: "After",
    caption: "Food",
    language: "en",
    direction: "ltr",
    ...overrides,
  };
  return decodeBitmap(await renderCard(request, services));
}

function createSolidBitmap(color: Rgb) {
  return createBitmap(PHOTO_SIZE, () => color);
}

function getPanelColor(card: Bitmap, panel: Rect, heightFraction = 0.5) {
  return getPixel(
    card,
    panel.x + panel.width * 0.75,
    panel.y + panel.height * heightFraction,
  );
}

describe("renderCard", () => {
  it.each([
    [3000, 2],
    [2, 3000],
  ])("renders a %i×%i photo at 1080×1350", async (width, height) => {
    const file = createGrayJpeg({ width, height });
    const card = await renderFiles(file, file);
    expect([card.width, card.height]).toEqual([1080, 1350]);
  });

  it.each(["ltr", "rtl"] as const)(
    "draws the before side on the left for %s text",
    async (direction) => {
      const card = await renderFiles(
        await encodeBitmap(createSolidBitmap(RED)),
        await encodeBitmap(createSolidBitmap(GREEN)),
        { direction },
      );
      expect(
        getColorError(getPanelColor(card, LAYOUT.beforePanel), RED),
      ).toBeLessThan(4);
      expect(
        getColorError(getPanelColor(card, LAYOUT.afterPanel), GREEN),
      ).toBeLessThan(4);
    },
  );

  it("converts a Display P3 original to sRGB", async () => {
    const original = await encodeBitmap(createSolidBitmap(GREEN), (image) =>
      image.withIccProfile("p3").jpeg({ quality: 100 }),
    );
    const card = await renderFiles(original, createGrayJpeg(PHOTO_SIZE));
    expect(
      getColorError(getPanelColor(card, LAYOUT.beforePanel), GREEN),
    ).toBeLessThan(6);
  });

  it("crops a whole-frame original as the styled photo is cropped", async () => {
    const squareSize = { width: 300, height: 300 };
    // The square covers rows 50 to 350, so row 110 is at a fifth of its height.
    const original = createBitmap({ width: 300, height: 400 }, (_x, y) =>
      y < 110 ? RED : GREEN,
    );
    const card = await renderFiles(
      await encodeBitmap(original),
      createGrayJpeg(squareSize),
      { aspectRatio: "1:1" },
    );
    const { beforePanel } = getCardLayout(squareSize);
    expect(
      getColorError(getPanelColor(card, beforePanel, 0.18), RED),
    ).toBeLessThan(15);
    expect(
      getColorError(getPanelColor(card, beforePanel, 0.22), GREEN),
    ).toBeLessThan(15);
  });

  it("keeps the detail of a cropped original at the panel's resolution", async () => {
    const squareSize = { width: 560, height: 560 };
    const stripes = createBitmap({ width: 560, height: 746 }, (x) =>
      x % 2 === 0 ? [0, 0, 0] : [255, 255, 255],
    );
    const card = await renderFiles(
      await encodeBitmap(stripes),
      createGrayJpeg(squareSize),
      { aspectRatio: "1:1" },
    );
    const { x, y } = getCardLayout(squareSize).beforePanel;
    expect(
      getColorError(
        getPixel(card, x + 300, y + 300),
        getPixel(card, x + 301, y + 300),
      ),
    ).toBeGreaterThan(220);
  });

  it("starts the caption at the right for rtl text", async () => {
    const file = createGrayJpeg();
    const card = await renderFiles(file, file, {
      direction: "rtl",
      caption: "x".repeat(20),
    });
    const [red] = getPixel(card, 650, FOOTER_RECT.y + FOOTER_RECT.height / 2);
    expect(red).toBeGreaterThan(240);
  });
});
