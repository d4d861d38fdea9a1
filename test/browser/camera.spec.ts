import { expect, type Page } from "@playwright/test";

import { test } from "./fixtures";
import { getCenter } from "./PreviewPage";

test.use({ hasTouch: true });

let center: { x: number; y: number };

test.beforeEach(async ({ app }) => {
  await app.openApp("sample=food-2&plan=pro");
  await app.waitForScene("food");
  center = await getCenter(app.getControl("Viewfinder", "img"));
});

/** Each step has one horizontal offset from `center` for each finger. */
async function sendTouches(
  page: Page,
  [start, firstMove, ...moves]: number[][],
) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (
    type: "touchStart" | "touchMove" | "touchEnd",
    offsets: number[],
  ) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: center.x + offset,
        y: center.y,
      })),
    });
  // On a busy machine, a pause between these two would count as a long press.
  await Promise.all([
    sendTouch("touchStart", start),
    sendTouch("touchMove", firstMove),
  ]);
  for (const move of moves) await sendTouch("touchMove", move);
  await sendTouch("touchEnd", []);
}

test("a swipe changes the detected scene's first style to its second", async ({
  app,
}) => {
  await expect(app.getControl("Fresh", "radio")).toBeChecked();
  await sendTouches(
    app.page,
    [0, -25, -50, -100].map((offset) => [offset]),
  );
  await expect(app.getControl("Candle", "radio")).toBeChecked();
});

test("a pinch zooms without focusing, unlike a tap", async ({ app, page }) => {
  await sendTouches(
    app.page,
    [20, 50, 80, 110].map((offset) => [-offset, offset]),
  );
  await expect
    .poll(() =>
      app.page.getByRole("radio", { name: "Zoom 1×", checked: true }).count(),
    )
    .toBe(0);
  await expect(page.getByTestId("focus-ring")).not.toBeAttached();
  await page.touchscreen.tap(center.x, center.y);
  await expect(page.getByTestId("focus-ring")).toBeAttached();
});
