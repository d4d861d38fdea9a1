import { expect } from "@playwright/test";

import { test } from "./fixtures";
import { getSamplePath } from "./PreviewPage";
import { openSeededPhoto } from "./scenarios/detail";

test("shares an import at its own size", async ({ app }) => {
  await app.openApp("cameraPermission=denied&libraryPermission=denied");
  await app.importFile(getSamplePath("night-2"));
  await app.pressButton("Save");
  const { width, height } = await app.readSharedPhoto();
  expect([width, height]).toEqual([1200, 1600]);
});

test("imports another photo in three taps", async ({ app, page }) => {
  await app.openApp("cameraPermission=denied");
  await app.importFile(getSamplePath("food-2"));
  await app.pressButton("Save");
  const fileChooser = page.waitForEvent("filechooser");
  await app.pressButton("Import another");
  await (await fileChooser).setFiles(getSamplePath("pet-1"));
  await app.pressButton("Save");
  await expect(page.getByRole("heading", { name: /^Pet/ })).toBeVisible();
  await expect(app.getControl("Import another")).toBeVisible();
});

test("keeps one frame of a burst in three taps", async ({ app }) => {
  await openSeededPhoto(app, 6, 4);
  await app.pressButton("Keep only this one");
  await app.pressButton("Delete 1 photo");
  await app.pressButton("Back");
  await expect(app.getControl("All 5", "radio")).toBeVisible();
});

test("returns to an empty Gallery after its only photo is deleted", async ({
  app,
}) => {
  await openSeededPhoto(app, 1);
  await app.pressButton("Delete");
  await app.pressButton("Delete photo");
  await expect(app.getText("No photos yet")).toBeVisible();
});
