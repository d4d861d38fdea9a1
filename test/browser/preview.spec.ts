import { expect } from "@playwright/test";

import { test } from "./fixtures";

/** The tour's interval of 6 s, plus a margin. */
const TOUR_STEP_MS = 7000;

test.use({ viewport: { width: 1100, height: 720 } });

test("the scene chip and the styles follow a pan from food to a pet", async ({
  app,
  page,
}) => {
  await app.openApp("sample=food-2");
  await app.waitForScene("food");
  const loadTime = await page.evaluate(() => performance.timeOrigin);
  await app.pressButton("Kitten");
  await expect(app.getControl("Scene: Pet, Auto")).toBeVisible();
  await expect(app.getControl("Sunny", "radio")).toBeChecked();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadTime);
});

test("the camera moves to another scene without a sample parameter", async ({
  app,
}) => {
  await app.openApp();
  await expect(app.getControl("Scene: Food, Auto")).toBeVisible();
});

test("the camera keeps its subject after the first touch on the app", async ({
  app,
  page,
}) => {
  await app.openApp("camera=noFrames");
  await app.openTab("camera");
  const subject = page
    .getByRole("complementary")
    .getByRole("button", { pressed: true });
  const expectedName = await subject.getAttribute("aria-label");
  await page.waitForTimeout(TOUR_STEP_MS);
  expect(await subject.getAttribute("aria-label")).toBe(expectedName);
});

test("the front camera shows a portrait", async ({ app }) => {
  await app.openApp("sample=food-2");
  await app.pressButton("Switch camera");
  await expect(app.getControl("Scene: Portrait, Auto")).toBeVisible();
});
