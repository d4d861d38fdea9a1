import type { Scenarios } from "./scenario";

export const SETTINGS_SCENARIOS: Scenarios = {
  "settings: free user": {
    query: "cameraPermission=denied&captureCount=3",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-free");
    },
  },
  "settings: paid user": {
    query: "cameraPermission=denied&plan=pro",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-pro");
      await app.page
        .getByRole("button", { name: app.t("settings.language") })
        .click();
      await onStateReached("language-picker");
      await app.closeSheet();
      await app.pressButton(app.t("privacy.title"));
      await onStateReached("privacy");
      await app.pressButton(app.t("common.back"));
      await app.getText(app.t("settings.backupNote")).scrollIntoViewIfNeeded();
      await onStateReached("settings-about");
      await app.pressButton(app.t("settings.licenses"));
      await onStateReached("licenses");
    },
  },
};
