import { expect, type Locator } from "@playwright/test";

import { DOUBLE_TAP_TIMEOUT_MS } from "../../components/ui/useSinglePress";
import { test } from "./fixtures";
import { getCenter, getSamplePath } from "./PreviewPage";

const TAP_INTERVAL_MS = 300;

/** Taps twice at one point, then waits until a screen that either tap closed is gone. */
async function tapTwice(control: Locator) {
  const page = control.page();
  const { x, y } = await getCenter(control);
  // On a busy machine, awaiting the first click would lengthen the interval.
  await Promise.all([
    page.mouse.click(x, y),
    page.waitForTimeout(TAP_INTERVAL_MS).then(() => page.mouse.click(x, y)),
  ]);
  await page.waitForTimeout(2 * DOUBLE_TAP_TIMEOUT_MS);
}

test.describe("in Photo Detail on a short phone", () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test.beforeEach(async ({ app }) => {
    await app.openApp("cameraPermission=denied&photoCount=1");
    await app.openTab("gallery");
    await app.getGalleryTiles().click();
  });

  test("a drag from a sheet's button closes the sheet without pressing it", async ({
    app,
    page,
  }) => {
    await app.pressButton("Delete");
    const center = await getCenter(app.getControl("Delete photo"));
    await app.dragPointer(
      { ...center, y: center.y - 20 },
      { ...center, y: 666 },
    );
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(app.getControl("Share")).toBeVisible();
  });

  test("a double tap on Restyle's Close does not press Back beneath it", async ({
    app,
  }) => {
    await app.pressButton("Restyle");
    await app.getControl("Save").waitFor();
    await tapTwice(app.getControl("Close"));
    await expect(app.getControl("Share")).toBeVisible();
  });
});

for (const language of ["en", "ar"] as const) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language });

    test("a chip row scrolls its selection into view", async ({
      app,
      page,
    }) => {
      await app.openApp("cameraPermission=denied");
      await app.importFile(getSamplePath("night-2"));
      await expect(
        page.getByRole("radio", { name: app.t("scenes.night"), checked: true }),
      ).toBeInViewport({ ratio: 1 });
    });
  });
}
