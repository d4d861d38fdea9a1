import { getSamplePath, type PreviewPage } from "../PreviewPage";
import type { Scenarios } from "./scenario";

/** A point on the photo at every screen size, outside the divider's band. */
const PHOTO_POINT = [110, 250] as const;

/** The time after a navigation during which the tapped point takes no touches. */
const DOUBLE_TAP_GUARD_MS = 500;

export async function openTile(app: PreviewPage, index: number): Promise<void> {
  await app.openTab("gallery");
  await app.getGalleryTiles().nth(index).click();
  await app.getControl(app.t("detail.information")).hover();
  await app.page.waitForTimeout(DOUBLE_TAP_GUARD_MS);
}

export async function openSeededPhoto(
  app: PreviewPage,
  photoCount: number,
  tileIndex = 0,
): Promise<void> {
  await app.openApp(`cameraPermission=denied&photoCount=${photoCount}`);
  await openTile(app, tileIndex);
}

/** Suspends every read of a file, and so every export, until `resumeReads()`. */
const SUSPEND_READS_SCRIPT = `{
  const { arrayBuffer } = Blob.prototype;
  const resumption = new Promise((resolve) => (window.resumeReads = resolve));
  Blob.prototype.arrayBuffer = function () {
    return resumption.then(() => arrayBuffer.call(this));
  };
  null;
}`;

export const DETAIL_SCENARIOS: Scenarios = {
  "detail: new import": {
    query: "cameraPermission=denied&plan=pro",
    async runScenario(app, onStateReached) {
      const { page, t } = app;
      await app.importFile(getSamplePath("food-2"));
      await app.pressButton(t("common.save"));
      await app.waitForText(t("detail.inLibrary"));
      await onStateReached("detail");
      await app.getText(t("detail.inLibrary")).click();
      await onStateReached("detail-save");
      await app.closeSheet();
      await app.pressButton(t("detail.information"));
      await onStateReached("detail-information");
      await app.closeSheet();
      await page.evaluate(SUSPEND_READS_SCRIPT);
      await app.pressButton(t("card.open"));
      await onStateReached("detail-card-loading");
      await page.evaluate("resumeReads()");
      await app.getControl(t("card.open"), "img").waitFor();
      await onStateReached("detail-card");
    },
  },
  "detail: burst": {
    query: "cameraPermission=denied&photoCount=8",
    async runScenario(app, onStateReached) {
      const { page, t } = app;
      await openTile(app, 4);
      await app.getControl(t("comparison.photo"), "radio").click();
      await onStateReached("detail-burst");
      await app.pressButton(t("detail.keepOnly"));
      await onStateReached("detail-keep-only");
      await app.closeSheet();
      await app.pressButton(t("detail.delete"));
      await onStateReached("detail-delete");
      await app.closeSheet();
      await app.getControl(t("comparison.compare"), "radio").click();
      await onStateReached("detail-burst-comparison");
      await page.mouse.click(...PHOTO_POINT);
      await app.getText(t("detail.share")).waitFor({ state: "hidden" });
      await onStateReached("detail-controls-hidden");
      await page.mouse.dblclick(...PHOTO_POINT);
      await onStateReached("detail-zoomed");
      await page.mouse.click(...PHOTO_POINT);
      await app.waitForText(t("detail.share"));
      await onStateReached("detail-zoomed-controls");
    },
  },
  "detail: shot being saved": {
    query: "sample=pet-1",
    async runScenario(app, onStateReached) {
      const { page, t } = app;
      await app.waitForScene("pet");
      await page.evaluate(SUSPEND_READS_SCRIPT);
      await app.pressShutter();
      await app.pressButton(t("camera.latestPhoto"));
      await app.waitForText(t("detail.saving"));
      await onStateReached("detail-saving");
      await app.pressButton(t("common.back"));
      await app.openTab("gallery");
      await onStateReached("gallery-saving");
    },
  },
  "detail: unsaved shot": {
    query: "sample=pet-1&disk=full",
    async runScenario(app, onStateReached) {
      await app.pressShutter();
      await app.waitForText(app.t("notices.diskFull"));
      await app.pressButton(app.t("camera.latestPhoto"));
      await app.waitForText(app.t("detail.unsavedTitle"));
      await onStateReached("detail-unsaved");
    },
  },
};
