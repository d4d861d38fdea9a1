import { expect } from "@playwright/test";

import { describePhoto } from "./describePhoto";
import { test } from "./fixtures";

test("keeps a capture in the Gallery after a reload", async ({ app }) => {
  await app.openApp("sample=food-2");
  await app.pressShutter();
  await app.waitForText("Saved");
  await app.openApp("cameraPermission=denied");
  await app.openTab("gallery");
  await expect(app.getGalleryTiles()).toHaveCount(1);
});

test("saves a free user's 12 MP capture at 2048 px with the watermark", async ({
  app,
}) => {
  await app.openApp("sample=night-2&photoLongEdge=4032");
  await app.pressShutter();
  await app.waitForText("Saved");
  await app.pressButton("Latest photo");
  expect(describePhoto(await app.readSharedPhoto())).toEqual({
    width: 1536,
    height: 2048,
    hasWatermark: true,
  });
});
