import { getSamplePath, type PreviewPage } from "./PreviewPage";

/** Opens the app with `query` and calls `onStateReached` in each state that it reaches. */
interface StateScenario {
  query: string;
  runScenario(
    app: PreviewPage,
    onStateReached: (stateName: string) => Promise<void>,
  ): Promise<void>;
}

/** Together these reach every screen and every state that needs no injected fault. */
export const STATE_SCENARIOS: Record<string, StateScenario> = {
  "first launch": {
    query: "sample=travel-1&captureCount=3",
    async runScenario(app, onStateReached) {
      const { t } = app;
      await app.waitForScene("travel");
      await onStateReached("camera");
      await app.pressButton(t("scenePicker.open"));
      await onStateReached("scene-picker");
      await app.page.keyboard.press("Escape");
      await app.openTab("gallery");
      await app.waitForText(t("gallery.emptyTitle"));
      await onStateReached("gallery-empty");
      await app.openTab("settings");
      await onStateReached("settings-free");
      await app.pressButton(t("plan.upgrade"));
      await app.waitForText(t("products.yearly"));
      await onStateReached("paywall-from-settings");
      await app.pressButton(t("paywall.restore"));
      await app.waitForText(t("notices.nothingToRestore"));
      await onStateReached("paywall-nothing-to-restore");
    },
  },
  "locked style": {
    query: "sample=pet-1&billing=pending&captureCount=4&photoCount=1",
    async runScenario(app, onStateReached) {
      const { t } = app;
      await app.pressButton(
        t("scenePicker.automaticScene", { scene: t("scenes.pet") }),
      );
      await app.selectStyle("forest");
      await onStateReached("camera-locked-style");
      await app.pressShutter();
      await app.waitForText(t("products.yearly"));
      await onStateReached("paywall-locked-style");
      await app.pressButton(t("paywall.purchase"));
      await app.waitForText(t("paywall.awaitingApproval"));
      await onStateReached("paywall-pending");
    },
  },
  "capture limit": {
    query: "sample=food-2&captureCount=9&billing=offline",
    async runScenario(app, onStateReached) {
      await app.waitForScene("food");
      await app.pressShutter();
      await app.waitForText(app.t("notices.saved"));
      await onStateReached("camera-saved");
      await app.pressShutter();
      await app.waitForText(app.t("notices.storeUnavailable"));
      await onStateReached("paywall-store-unavailable");
    },
  },
  "import limit": {
    query:
      "cameraPermission=denied&libraryPermission=denied&importCount=4&billing=slow",
    async runScenario(app, onStateReached) {
      const { t } = app;
      await onStateReached("camera-denied");
      await app.importFile({
        name: "notes.jpg",
        mimeType: "image/jpeg",
        buffer: Buffer.from("Not an image"),
      });
      await app.waitForText(t("restyle.rejectedTitle"));
      await onStateReached("restyle-rejected");
      await app.pressButton(t("common.close"));
      await app.importFile(getSamplePath("travel-3"));
      await app.waitForText(t("comparison.after"));
      await onStateReached("restyle");
      await app.pressButton(t("common.save"));
      await app.waitForText(t("notices.autoSaveDenied"));
      await onStateReached("library-denied");
      await app.pressButton(t("detail.restyle"));
      await app
        .getText(t("notices.autoSaveDenied"))
        .waitFor({ state: "hidden" });
      await app.pressButton(t("common.save"));
      await app.waitForText(t("paywall.loading"));
      await onStateReached("paywall-import-limit-loading");
    },
  },
  "paid user": {
    query: "plan=pro&cameraPermission=denied&photoCount=20",
    async runScenario(app, onStateReached) {
      const { t } = app;
      await app.importFile(getSamplePath("travel-3"));
      await app.selectStyle("postcard");
      await onStateReached("restyle-paid");
      await app.pressButton(t("common.save"));
      await app.waitForText(t("detail.today"));
      await onStateReached("detail");
      await app.pressButton(t("detail.saveToLibrary"));
      await onStateReached("detail-save");
      await app.page.keyboard.press("Escape");
      await app.pressButton(t("detail.delete"));
      await onStateReached("detail-delete");
      await app.pressButton(t("common.cancel"));
      await app.pressButton(t("common.back"));
      await app.openTab("gallery");
      await onStateReached("gallery");
      await app.openTab("settings");
      await onStateReached("settings-pro");
      await app.page
        .getByRole("button", { name: t("settings.language") })
        .click();
      await onStateReached("language-picker");
      await app.page.keyboard.press("Escape");
      await app.pressButton(t("privacy.title"));
      await onStateReached("privacy");
      await app.pressButton(t("common.back"));
      await app.getText(t("settings.backupNote")).scrollIntoViewIfNeeded();
      await onStateReached("settings-about");
      await app.pressButton(t("settings.licenses"));
      await onStateReached("licenses");
    },
  },
  "lapsed entitlement": {
    query:
      "plan=unverified&billing=offline&cameraPermission=denied&photoCount=1",
    async runScenario(app, onStateReached) {
      await app.openTab("settings");
      await onStateReached("settings-unverified");
      await app.pressButton(app.t("plan.confirm"));
      await app.waitForText(app.t("paywall.unverifiedMessage"));
      await onStateReached("paywall-unverified");
    },
  },
  "hot phone with a full disk": {
    query: "sample=night-2&plan=pro&thermal=serious&disk=full",
    async runScenario(app, onStateReached) {
      await app.waitForScene("night");
      await onStateReached("camera-thermal");
      await app.pressShutter();
      await app.waitForText(app.t("notices.diskFull"));
      await onStateReached("disk-full");
    },
  },
  "camera without frames": {
    query: "camera=noFrames",
    async runScenario(app, onStateReached) {
      await app.waitForText(app.t("camera.plainPreview"));
      await onStateReached("camera-plain-preview");
    },
  },
};
