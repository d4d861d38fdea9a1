import { getSamplePath } from "../PreviewPage";
import type { Scenarios } from "./scenario";

export const SAVING_SCENARIOS: Scenarios = {
  "saving: last free capture": {
    query: "sample=food-2&captureCount=9",
    async runScenario(app, onStateReached) {
      await app.waitForScene("food");
      await app.pressShutter();
      await app.waitForText(app.t("notices.saved"));
      await onStateReached("camera-saved");
    },
  },
  "saving: library access denied": {
    query: "cameraPermission=denied&libraryPermission=denied",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("notices.autoSaveDenied"));
      await onStateReached("library-denied");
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
