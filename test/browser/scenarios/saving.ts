import { createCroppedFile } from "./restyle";
import type { Scenarios } from "./scenario";

export const SAVING_SCENARIOS: Scenarios = {
  "saving: last free capture": {
    query: "sample=food-2&captureCount=9",
    async runScenario(app, onStateReached) {
      await app.waitForScene("food");
      await app.pressShutter();
      await app.waitForText(app.t("notices.saved"));
      await onStateReached("camera-saved");
      await app.pressShutter();
      await app.waitForText(app.t("products.yearly"));
      await onStateReached("paywall-capture-limit");
    },
  },
  "saving: library access denied": {
    query: "cameraPermission=denied&libraryPermission=denied",
    async runScenario(app, onStateReached) {
      // At 2048 px, a restyle without the original shows the Paywall's size limit.
      await app.importFile(await createCroppedFile("food-2", 2048, 1152));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("notices.autoSaveDenied"));
      await onStateReached("library-denied");
      await app.pressButton(app.t("detail.restyle"));
      await app.selectStyle("linen");
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("paywall.benefits.newPhotoResolution"));
      await onStateReached("paywall-size-limit");
    },
  },
  "saving: full disk": {
    query: "sample=pet-1&plan=pro&disk=full&photoCount=6",
    async runScenario(app, onStateReached) {
      await app.pressShutter();
      await app.waitForText(app.t("notices.diskFull"));
      await onStateReached("disk-full");
      await app.openTab("gallery");
      await onStateReached("disk-full-gallery");
      await app.pressButton(app.t("saveFailure.discard"));
      await onStateReached("disk-full-discard");
    },
  },
};
