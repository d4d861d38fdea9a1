import { expect, type Page } from "@playwright/test";

import { test } from "./fixtures";
import { getCenter, type PreviewPage } from "./PreviewPage";
import { openSeededPhoto, openTile } from "./scenarios/detail";

const Y = 200;

function swipeLeft(app: PreviewPage) {
  return app.dragPointer({ x: 300, y: Y }, { x: 150, y: Y });
}

/** Returns the width on screen of the widest image. */
function getPhotoWidth(page: Page) {
  return page.evaluate(() =>
    Math.round(
      Math.max(
        ...Array.from(
          document.images,
          (image) => image.getBoundingClientRect().width,
        ),
      ),
    ),
  );
}

test("a drag in the band moves the divider", async ({ app, page }) => {
  await openSeededPhoto(app, 1);
  const divider = page.getByRole("slider");
  const center = await getCenter(divider);
  await app.dragPointer(center, { ...center, x: 300 });
  await expect(divider).toHaveAttribute("aria-valuenow", /^7\d$/);
});

test("four quick swipes move four photos on", async ({ app }) => {
  await openSeededPhoto(app, 5);
  for (let count = 0; count < 4; count++) await swipeLeft(app);
  await expect(app.page.getByRole("heading", { name: /^Pet/ })).toBeVisible();
});

test("Share just after a swipe shares the new photo", async ({ app, page }) => {
  await openSeededPhoto(app, 2);
  const { x, y } = await getCenter(app.getControl("Share"));
  const firstDownload = page.waitForEvent("download");
  await swipeLeft(app);
  await page.mouse.click(x, y);
  const fileName = (await firstDownload).suggestedFilename();

  await app.pressButton("Back");
  await openTile(app, 1);
  const expectedDownload = page.waitForEvent("download");
  await app.pressButton("Share");
  expect(fileName).toBe((await expectedDownload).suggestedFilename());
});

test("a double tap zooms in, also on the divider", async ({ app, page }) => {
  await openSeededPhoto(app, 1);
  await page.mouse.dblclick(195, Y);
  await expect.poll(() => getPhotoWidth(page)).toBe(3 * 390);
});

test("a pinch zooms in", async ({ app, page }) => {
  await openSeededPhoto(app, 1);
  const session = await page.context().newCDPSession(page);
  for (let spread = 50; spread <= 150; spread += 10) {
    await session.send("Input.dispatchTouchEvent", {
      type: spread === 50 ? "touchStart" : "touchMove",
      touchPoints: [-spread, spread].map((offset, id) => ({
        id,
        x: 195 + offset,
        y: Y,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(1.8 * 390);
});

test("the Gallery shows the photo that the swipes ended on", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await openSeededPhoto(app, 9);
  for (let count = 0; count < 5; count++) await swipeLeft(app);
  const name = await page
    .getByRole("img", { name: /^Photo/ })
    .getAttribute("aria-label");
  await app.pressButton("Back");
  await expect(app.getControl(name!)).toBeInViewport();
});

test("a swipe down returns to the Gallery", async ({ app }) => {
  await openSeededPhoto(app, 1);
  await app.dragPointer({ x: 100, y: Y }, { x: 110, y: Y + 200 });
  await expect(app.getControl("Select")).toBeVisible();
});

test.describe("in Arabic", () => {
  test.use({ locale: "ar" });

  test("a swipe to the right shows the older photo", async ({ app, page }) => {
    await openSeededPhoto(app, 2);
    await app.dragPointer({ x: 40, y: Y }, { x: 350, y: Y });
    await expect(
      page.getByRole("heading", { name: app.t("scenes.food") }),
    ).toBeVisible();
  });
});
