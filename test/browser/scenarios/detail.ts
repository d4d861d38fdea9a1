import { getSamplePath } from "../PreviewPage";
import type { Scenarios } from "./scenario";

export const DETAIL_SCENARIOS: Scenarios = {
  "detail: photo with an original": {
    query: "cameraPermission=denied&plan=pro",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("detail.today"));
      await onStateReached("detail");
      await app.pressButton(app.t("detail.saveToLibrary"));
      await onStateReached("detail-save");
      await app.closeSheet();
      await app.pressButton(app.t("detail.delete"));
      await onStateReached("detail-delete");
    },
  },
};
