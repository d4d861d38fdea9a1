import type { Scenarios } from "./scenario";

/** Lets three more IndexedDB writes complete, and suspends the later ones. */
const SUSPEND_WRITES_SCRIPT = `{
  let remainingCount = 3;
  Object.defineProperty(IDBTransaction.prototype, "oncomplete", {
    set(listener) {
      if (remainingCount-- > 0) this.addEventListener("complete", listener);
    },
  });
  null;
}`;

export const GALLERY_SCENARIOS: Scenarios = {
  "gallery: empty": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      await app.openTab("gallery");
      await app.waitForText(app.t("gallery.emptyTitle"));
      await onStateReached("gallery-empty");
    },
  },
  "gallery: photos": {
    query: "cameraPermission=denied&photoCount=20",
    async runScenario(app, onStateReached) {
      await app.openTab("gallery");
      await app.getGalleryTiles().first().waitFor();
      await onStateReached("gallery");
      await app.getControl(app.t("scenes.pet"), "radio").click();
      await onStateReached("gallery-filtered");
      await app.page.getByRole("radio").first().click();
      await app.pressButton(app.t("gallery.select"));
      await onStateReached("gallery-selection-empty");
      await app.getControl(app.t("detail.today"), "checkbox").click();
      await onStateReached("gallery-selection");
      await app.pressButton(app.t("detail.delete"));
      await onStateReached("gallery-delete");
      await app.closeSheet();
      await app.getControl(app.t("detail.yesterday"), "checkbox").hover();
      await app.page.mouse.wheel(0, 60);
      await app.page.evaluate(SUSPEND_WRITES_SCRIPT);
      await app.pressButton(app.t("common.save"));
      await onStateReached("gallery-progress");
    },
  },
};
