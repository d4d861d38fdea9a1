import { expect } from "@playwright/test";

import { test } from "./fixtures";
import { getSamplePath } from "./PreviewPage";
import { openSeededPhoto } from "./scenarios/detail";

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
