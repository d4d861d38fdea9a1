import type { Scenarios } from "./scenario";

export const SETTINGS_SCENARIOS: Scenarios = {
  "settings: free user": {
    query: "cameraPermission=denied&captureCount=3",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-free");
    },
  },
  "settings: expired subscription": {
    query: "cameraPermission=denied&plan=pro&billing=expired",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-expired");
      await app.pressButton(app.t("plan.upgrade"));
      await app.pressButton(app.t("paywall.purchase"));
      await app.waitForText(app.t("plan.proBenefits"));
      await onStateReached("settings-pro-activated");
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
      await app
        .getText(app.t("privacy.iosBackupBody"))
        .scrollIntoViewIfNeeded();
      await onStateReached("settings-about");
      await app.pressButton(app.t("settings.licenses"));
      await onStateReached("licenses");
      await app.page.getByRole("button", { name: "Skia" }).first().click();
      await onStateReached("license-text");
    },
  },
};
