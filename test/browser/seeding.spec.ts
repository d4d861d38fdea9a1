import { expect } from "@playwright/test";

import { test } from "./fixtures";

test("a deleted seeded photo stays deleted after a reload", async ({
  app,
  page,
}) => {
  await app.openApp("cameraPermission=denied&photoCount=1");
  await app.openTab("gallery");
  await app.getGalleryTiles().click();
  await app.pressButton("Delete");
  await app.pressButton("Delete photo");
  await app.waitForText("No photos yet");
  await page.reload();
  await app.openTab("gallery");
  await expect(app.getText("No photos yet")).toBeVisible();
});
