import { expect } from "@playwright/test";

import { test } from "./fixtures";

test.use({ viewport: { width: 1100, height: 720 } });

test(
  "the scene chip and the styles follow a pan from food to a pet",
  { tag: "@smoke" },
  async ({ app, page }) => {
    await app.openApp("sample=food-2");
    await app.waitForScene("food");
    const loadTime = await page.evaluate(() => performance.timeOrigin);
    await app.pressButton("Kitten");
    await expect(app.getControl("Scene: Pet, Auto")).toBeVisible();
    await expect(app.getControl("Sunny", "radio")).toBeChecked();
    expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadTime);
  },
);

test("the camera moves to another subject without a sample parameter", async ({
  app,
}) => {
  await app.openApp("camera=noFrames");
  await expect(app.getControl("Small plates in dim light")).toHaveAttribute(
    "aria-pressed",
    "true",
  );
});

test("the first touch on the app ends the camera's tour", async ({
  app,
  page,
}) => {
  await app.openApp("cameraPermission=denied");
  const tourNote = page.getByText(/^It moves on every/);
  await expect(tourNote).toBeVisible();
  await app.openTab("camera");
  await expect(tourNote).toBeHidden();
});

test("the front camera shows a portrait", async ({ app }) => {
  await app.openApp("sample=food-2");
  await app.pressButton("Switch camera");
  await expect(app.getControl("Scene: Portrait, Auto")).toBeVisible();
});
