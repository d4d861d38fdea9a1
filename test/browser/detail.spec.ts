import { expect } from "@playwright/test";

import { test } from "./fixtures";
import { getCenter, getSamplePath, type PreviewPage } from "./PreviewPage";

async function openNewestPhoto(app: PreviewPage, photoCount: number) {
  await app.openApp(`cameraPermission=denied&photoCount=${photoCount}`);
  await app.openTab("gallery");
  await app.getGalleryTiles().first().click();
}

test("moves the divider with a drag", async ({ app, page }) => {
  await openNewestPhoto(app, 1);
  const divider = page.getByRole("slider");
  const center = await getCenter(divider);
  await app.dragPointer(center, { ...center, x: 300 });
  await expect(divider).toHaveAttribute("aria-valuenow", /^7\d$/);
});

test("shows the next photo after a swipe outside the divider", async ({
  app,
  page,
}) => {
  await openNewestPhoto(app, 2);
  const { y } = await getCenter(page.getByRole("slider"));
  await app.dragPointer({ x: 360, y }, { x: 40, y });
  await expect(app.getText("Food · Fresh")).toBeVisible();
});

test("shares an import at its own size", async ({ app }) => {
  await app.openApp("cameraPermission=denied&libraryPermission=denied");
  await app.importFile(getSamplePath("night-2"));
  await app.pressButton("Save");
  const { width, height } = await app.readSharedPhoto();
  expect([width, height]).toEqual([1200, 1600]);
});

test("returns to an empty Gallery after its only photo is deleted", async ({
  app,
}) => {
  await openNewestPhoto(app, 1);
  await app.pressButton("Delete");
  await app.pressButton("Delete photo");
  await expect(app.getText("No photos yet")).toBeVisible();
});
