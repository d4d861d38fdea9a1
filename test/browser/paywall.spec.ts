import { expect } from "@playwright/test";

import { describePhoto } from "./describePhoto";
import { test } from "./fixtures";
import { getSamplePath } from "./PreviewPage";

test(
  "saves the capture at full size without a watermark after a purchase at the limit",
  { tag: "@smoke" },
  async ({ app }) => {
    await app.openApp("sample=night-2&photoLongEdge=4032&captureCount=10");
    await app.pressShutter();
    await app.pressButton("Purchase");
    await app.waitForText("Saved");
    await app.pressButton("Latest photo");
    expect(describePhoto(await app.readSharedPhoto())).toEqual({
      width: 3024,
      height: 4032,
      hasWatermark: false,
    });
  },
);

test("stacks the products if a price does not fit its column", async ({
  app,
  page,
}) => {
  await app.openApp("cameraPermission=denied&currency=IDR");
  await app.openTab("settings");
  await app.pressButton("Upgrade");
  await expect(page.getByRole("radiogroup", { name: "Plans" })).toHaveCSS(
    "flex-direction",
    "column",
  );
});

test.describe("with a locked import on a 320×568 phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app }) => {
    await app.openApp("cameraPermission=denied&billing=pending");
    await app.importFile(getSamplePath("food-2"));
    await app.selectStyle("linen");
    await app.pressButton("Save");
  });

  test("shows the price, Purchase and the free save without scrolling", async ({
    app,
  }) => {
    for (const locator of [
      app.getText("$12.99"),
      app.getControl("Purchase"),
      app.getControl("Save with Fresh for free"),
    ])
      await expect(locator).toBeInViewport({ ratio: 1 });
  });

  test("saves the photo when the purchase is approved after Close", async ({
    app,
    page,
  }) => {
    await app.pressButton("Purchase");
    await app.pressButton("Close");
    await page.keyboard.press("a");
    await expect(app.getText("Saved")).toBeVisible();
  });
});
