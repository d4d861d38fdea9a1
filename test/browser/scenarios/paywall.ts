import { getSamplePath } from "../PreviewPage";
import type { Scenarios } from "./scenario";

export const PAYWALL_SCENARIOS: Scenarios = {
  "paywall: long prices from Settings": {
    query: "cameraPermission=denied&currency=IDR&billing=declined",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await app.pressButton(app.t("plan.upgrade"));
      await app.waitForText(app.t("products.yearly"));
      await onStateReached("paywall-from-settings");
      await app.pressButton(app.t("paywall.purchase"));
      await app.waitForText(app.t("notices.storeUnavailable"));
      await onStateReached("paywall-declined");
      await app.pressButton(app.t("paywall.restore"));
      await onStateReached("paywall-nothing-to-restore");
    },
  },
  "paywall: locked style": {
    query: "sample=travel-1&billing=pending",
    async runScenario(app, onStateReached) {
      await app.selectStyle("sand");
      await app.pressShutter();
      await app.waitForText(app.t("products.yearly"));
      await onStateReached("paywall-locked-style");
      await app.pressButton(app.t("paywall.purchase"));
      await app.waitForText(app.t("notices.purchasePending"));
      await onStateReached("paywall-pending");
      await app.pressButton(app.t("common.close"));
      await app.openTab("settings");
      await onStateReached("settings-pending");
    },
  },
  "paywall: import limit": {
    query: "cameraPermission=denied&importCount=5&billing=slow",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("paywall.loading"));
      await onStateReached("paywall-import-limit-loading");
      await app.pressButton(app.t("paywall.restore"));
      await onStateReached("paywall-restoring");
    },
  },
  "paywall: suspended subscription": {
    query: "cameraPermission=denied&photoCount=1&billing=suspended",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-suspended");
      await app.page
        .getByRole("switch", { name: app.t("settings.keepOriginals") })
        .click();
      await app.waitForText(app.t("paywall.restore"));
      await onStateReached("paywall-suspended");
      await app.pressButton(app.t("common.close"));
      await app.pressButton(app.t("settings.restorePurchases"));
      await app.openTab("gallery");
      await onStateReached("gallery-notice");
    },
  },
  "paywall: unverified plan": {
    query: "cameraPermission=denied&plan=unverified&billing=offline",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-unverified");
      await app.pressButton(app.t("plan.confirm"));
      await app.waitForText(app.t("notices.storeUnavailable"));
      await onStateReached("paywall-unverified");
    },
  },
};
