import { getSamplePath } from "../PreviewPage";
import type { Scenarios } from "./scenario";

export const PAYWALL_SCENARIOS: Scenarios = {
  "paywall: from Settings": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await app.pressButton(app.t("plan.upgrade"));
      await app.waitForText(app.t("products.yearly"));
      await onStateReached("paywall-from-settings");
      await app.pressButton(app.t("paywall.restore"));
      await app.waitForText(app.t("notices.nothingToRestore"));
      await onStateReached("paywall-nothing-to-restore");
    },
  },
  "paywall: locked style": {
    query: "sample=pet-1&billing=pending",
    async runScenario(app, onStateReached) {
      await app.selectStyle("forest");
      await app.pressShutter();
      await app.waitForText(app.t("products.yearly"));
      await onStateReached("paywall-locked-style");
      await app.pressButton(app.t("paywall.purchase"));
      await app.waitForText(app.t("paywall.awaitingApproval"));
      await onStateReached("paywall-pending");
    },
  },
  "paywall: capture limit": {
    query: "sample=food-2&captureCount=10&billing=offline",
    async runScenario(app, onStateReached) {
      await app.waitForScene("food");
      await app.pressShutter();
      await app.waitForText(app.t("notices.storeUnavailable"));
      await onStateReached("paywall-store-unavailable");
    },
  },
  "paywall: import limit": {
    query: "cameraPermission=denied&importCount=5&billing=slow",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("paywall.loading"));
      await onStateReached("paywall-import-limit-loading");
    },
  },
  "paywall: unverified plan": {
    query: "cameraPermission=denied&plan=unverified&billing=offline",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await app.pressButton(app.t("plan.confirm"));
      await app.waitForText(app.t("paywall.unverifiedMessage"));
      await onStateReached("paywall-unverified");
    },
  },
};
