import { getSamplePath, type PreviewPage } from "./PreviewPage";

/** Opens the app with `query` and calls `visit` in each state that it reaches. */
interface StateTour {
  query: string;
  runTour(
    app: PreviewPage,
    visit: (stateName: string) => Promise<void>,
  ): Promise<void>;
}

/** Together these reach every screen and every state that needs no injected fault. */
export const STATE_TOURS: Record<string, StateTour> = {
  "first launch": {
    query: "sample=travel-1&captureCount=3",
    async runTour(app, visit) {
      const { t } = app;
      await app.waitForScene("travel");
      await visit("camera");
      await app.pressButton(t("scenePicker.open"));
      await visit("scene-picker");
      await app.page.keyboard.press("Escape");
      await app.openTab("gallery");
      await app.waitForText(t("gallery.emptyTitle"));
      await visit("gallery-empty");
      await app.openTab("settings");
      await visit("settings-free");
      await app.pressButton(t("plan.upgrade"));
      await app.waitForText(t("products.yearly"));
      await visit("paywall-from-settings");
      await app.pressButton(t("paywall.restore"));
      await app.waitForText(t("notices.nothingToRestore"));
      await visit("paywall-nothing-to-restore");
    },
  },
  "locked style": {
    query: "sample=pet-1&billing=pending&captureCount=4&photoCount=1",
    async runTour(app, visit) {
      const { t } = app;
      await app.pressButton(
        t("scenePicker.automaticScene", { scene: t("scenes.pet") }),
      );
      await app.selectStyle("forest");
      await visit("camera-locked-style");
      await app.pressShutter();
      await app.waitForText(t("products.yearly"));
      await visit("paywall-locked-style");
      await app.pressButton(t("paywall.purchase"));
      await app.waitForText(t("paywall.awaitingApproval"));
      await visit("paywall-pending");
    },
  },
  "capture limit": {
    query: "sample=food-2&captureCount=9&billing=offline",
    async runTour(app, visit) {
      await app.waitForScene("food");
      await app.pressShutter();
      await app.waitForText(app.t("notices.saved"));
      await visit("camera-saved");
      await app.pressShutter();
      await app.waitForText(app.t("notices.storeUnavailable"));
      await visit("paywall-store-unavailable");
    },
  },
  "import limit": {
    query:
      "cameraPermission=denied&libraryPermission=denied&importCount=4&billing=slow",
    async runTour(app, visit) {
      const { t } = app;
      await visit("camera-denied");
      await app.importFile({
        name: "notes.jpg",
        mimeType: "image/jpeg",
        buffer: Buffer.from("Not an image"),
      });
      await app.waitForText(t("restyle.rejectedTitle"));
      await visit("restyle-rejected");
      await app.pressButton(t("common.close"));
      await app.importFile(getSamplePath("travel-2"));
      await app.waitForText(t("comparison.after"));
      await visit("restyle");
      await app.pressButton(t("common.save"));
      await app.waitForText(t("notices.autoSaveDenied"));
      await visit("library-denied");
      await app.pressButton(t("detail.restyle"));
      await app
        .getText(t("notices.autoSaveDenied"))
        .waitFor({ state: "hidden" });
      await app.pressButton(t("common.save"));
      await app.waitForText(t("paywall.loading"));
      await visit("paywall-import-limit-loading");
    },
  },
  "paid user": {
    query: "plan=pro&cameraPermission=denied&photoCount=20",
    async runTour(app, visit) {
      const { t } = app;
      await app.importFile(getSamplePath("travel-3"));
      await app.selectStyle("postcard");
      await app.pressButton(t("common.save"));
      await app.waitForText(t("detail.today"));
      await visit("detail");
      await app.pressButton(t("detail.saveToLibrary"));
      await visit("detail-save");
      await app.page.keyboard.press("Escape");
      await app.pressButton(t("detail.delete"));
      await visit("detail-delete");
      await app.pressButton(t("common.cancel"));
      await app.pressButton(t("common.back"));
      await app.openTab("gallery");
      await visit("gallery");
      await app.openTab("settings");
      await visit("settings-pro");
      await app.page
        .getByRole("button", { name: t("settings.language") })
        .click();
      await visit("language-picker");
      await app.page.keyboard.press("Escape");
      await app.pressButton(t("privacy.title"));
      await visit("privacy");
      await app.pressButton(t("common.back"));
      await app.getText(t("settings.backupNote")).scrollIntoViewIfNeeded();
      await visit("settings-about");
      await app.pressButton(t("settings.licenses"));
      await visit("licenses");
    },
  },
  "lapsed entitlement": {
    query:
      "plan=unverified&billing=offline&cameraPermission=denied&photoCount=1",
    async runTour(app, visit) {
      await app.openTab("settings");
      await visit("settings-unverified");
      await app.pressButton(app.t("plan.confirm"));
      await app.waitForText(app.t("paywall.unverifiedMessage"));
      await visit("paywall-unverified");
    },
  },
  "hot phone with a full disk": {
    query: "sample=night-2&plan=pro&thermal=serious&disk=full",
    async runTour(app, visit) {
      await app.waitForScene("night");
      await visit("camera-thermal");
      await app.pressShutter();
      await app.waitForText(app.t("notices.diskFull"));
      await visit("disk-full");
    },
  },
  "camera without frames": {
    query: "camera=noFrames",
    async runTour(app, visit) {
      await app.waitForText(app.t("camera.plainPreview"));
      await visit("camera-plain-preview");
    },
  },
};
