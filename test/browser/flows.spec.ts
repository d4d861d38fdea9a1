import { expect } from "@playwright/test";
import sharp from "sharp";

import { test } from "./fixtures";
import { getSamplePath, type PreviewPage } from "./PreviewPage";

/** Shares the open photo and inspects the file, whose bottom right must be dark. */
async function inspectSharedPhoto(app: PreviewPage) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton("Share"),
  ]);
  const image = sharp(await download.path());
  const { width, height } = await image.metadata();
  const side = Math.round(0.06 * Math.max(width, height));
  const cornerPixels = await image
    .extract({
      left: width - side,
      top: height - side,
      width: side,
      height: side,
    })
    .extractChannel("red")
    .raw()
    .toBuffer();
  return {
    width,
    height,
    hasWatermark: cornerPixels.some((value) => value > 170),
  };
}

async function dragHorizontally(
  { page }: PreviewPage,
  startX: number,
  endX: number,
) {
  await page.mouse.move(startX, 360);
  await page.mouse.down();
  await page.mouse.move(endX, 360, { steps: 10 });
  await page.mouse.up();
}

test("detects Food, shoots, and has the photo in the Gallery after a reload", async ({
  app,
  page,
}) => {
  await app.openApp("sample=food-2");
  await app.waitForScene("food");
  await app.pressShutter();
  await app.waitForText("Saved");
  await page.reload();
  await app.openTab("gallery");
  await expect(page.getByRole("button", { name: /^Photo, Food/ })).toHaveCount(
    1,
  );
});

test("saves a free user's 12 MP capture at 2048 px with the watermark", async ({
  app,
}) => {
  await app.openApp("sample=night-2");
  await app.pressShutter();
  await app.waitForText("Saved");
  await app.pressButton("Latest photo");
  expect(await inspectSharedPhoto(app)).toEqual({
    width: 1536,
    height: 2048,
    hasWatermark: true,
  });
});

test("saves the capture at full size without a watermark after a purchase at the limit", async ({
  app,
}) => {
  await app.openApp("sample=night-2&captureCount=10");
  await app.pressShutter();
  await app.pressButton("Purchase");
  await app.waitForText("Saved");
  await app.pressButton("Latest photo");
  expect(await inspectSharedPhoto(app)).toEqual({
    width: 3024,
    height: 4032,
    hasWatermark: false,
  });
});

test("imports, compares, shares and deletes a photo", async ({ app, page }) => {
  await app.openApp("cameraPermission=denied");
  await app.openTab("gallery");
  await app.importFile(getSamplePath("night-2"));
  await app.pressButton("Save");
  await app.waitForText("Night · Evening");

  await dragHorizontally(app, 195, 300);
  await expect(page.getByRole("slider")).toHaveAttribute(
    "aria-valuenow",
    /^7\d$/,
  );
  expect(await inspectSharedPhoto(app)).toMatchObject({
    width: 1200,
    height: 1600,
  });

  await app.pressButton("Delete");
  await app.pressButton("Delete photo");
  await expect(app.getText("No photos yet")).toBeVisible();
});

test("swipes to the next photo outside the divider", async ({ app, page }) => {
  await app.openApp("cameraPermission=denied&photoCount=3");
  await app.openTab("gallery");
  await page.getByRole("button", { name: /^Photo, Travel/ }).click();
  await dragHorizontally(app, 360, 40);
  await expect(app.getText("Food · Fresh")).toBeVisible();
});
