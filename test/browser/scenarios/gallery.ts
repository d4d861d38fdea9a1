import type { Scenarios } from "./scenario";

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
      await app.getControl(app.t("detail.today"), "checkbox").click();
      await onStateReached("gallery-selection");
      await app.pressButton(app.t("detail.delete"));
      await onStateReached("gallery-delete");
    },
  },
};
