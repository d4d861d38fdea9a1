import { expect } from "@playwright/test";

import { test } from "./fixtures";

test.beforeEach(async ({ app, page }) => {
  await app.openApp("cameraPermission=denied&photoCount=200");
  await app.openTab("gallery");
  await app.getGalleryTiles().first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(app.getText("Today")).toHaveCount(0);
});

test("a second tap on the Gallery tab scrolls to the top", async ({ app }) => {
  await app.openTab("gallery");
  await expect(app.getText("Today").first()).toBeInViewport();
});

test("after going back, the grid has only the rows around the opened photo", async ({
  app,
  page,
}) => {
  const name = await page.evaluate(
    () =>
      document.elementFromPoint(60, 500)!.closest("[role=button]")!.ariaLabel!,
  );
  await app.pressButton(name);
  await app.pressButton("Back");
  await expect(app.getControl(name)).toBeInViewport();
  expect(await app.getGalleryTiles().count()).toBeLessThan(60);
});
