import { getSamplePath } from "../PreviewPage";
import type { Scenarios } from "./scenario";

export const RESTYLE_SCENARIOS: Scenarios = {
  "restyle: free user": {
    query: "cameraPermission=denied&importCount=1",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("travel-1"));
      await app.waitForText(app.t("comparison.after"));
      await onStateReached("restyle");
    },
  },
  "restyle: paid user": {
    query: "cameraPermission=denied&plan=pro",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.selectStyle("linen");
      await onStateReached("restyle-paid");
    },
  },
  "restyle: rejected file": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      await app.importFile({
        name: "notes.jpg",
        mimeType: "image/jpeg",
        buffer: Buffer.from("Not an image"),
      });
      await app.waitForText(app.t("restyle.rejectedTitle"));
      await onStateReached("restyle-rejected");
    },
  },
};
