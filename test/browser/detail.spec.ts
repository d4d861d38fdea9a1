import { expect, type Locator } from "@playwright/test";

import { test } from "./fixtures";
import { getCenter, getSamplePath } from "./PreviewPage";
import { openSeededPhoto } from "./scenarios/detail";

async function tapTwice(control: Locator, intervalMs: number) {
  const { x, y } = await getCenter(control);
  const page = control.page();
  // The page times the second tap, since a busy machine delays the test's own events.
  await page.evaluate(
    async (tap) => {
      for (const delayMs of [0, tap.intervalMs]) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        (document.elementFromPoint(tap.x, tap.y) as HTMLElement).click();
      }
    },
    { x, y, intervalMs },
  );
}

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

test.describe("at 375×667", () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test("a double tap on Delete leaves the question open", async ({ app }) => {
    await openSeededPhoto(app, 1);
    await tapTwice(app.getControl("Delete"), 300);
    await app.pressButton("Cancel");
    await expect(app.getText("Travel · Postcard")).toBeVisible();
  });
});
