import type { Page } from "@playwright/test";

import { getSamplePath } from "../../test/browser/PreviewPage";
import { openTile } from "../../test/browser/scenarios/detail";
import { createCroppedFile } from "../../test/browser/scenarios/restyle";
import type { Scenarios } from "../../test/browser/scenarios/scenario";

/** Overwrites each stored file in `directory` with text. A reload reads them. */
function damageFiles(page: Page, directory: string): Promise<unknown> {
  return page.evaluate(`new Promise((resolve) => {
    indexedDB.open("scenetone-files").onsuccess = ({ target }) => {
      const files = target.result.transaction("files", "readwrite").objectStore("files");
      files.transaction.oncomplete = () => resolve(null);
      files.getAllKeys().onsuccess = (event) => {
        for (const path of event.target.result)
          if (path.startsWith("${directory}/")) files.put(new Blob(["text"]), path);
      };
    };
  })`);
}

/** States that a browser test cannot visit: they are transient, reload or log an error. */
export const FAULT_SCENARIOS: Scenarios = {
  "camera: burst": {
    query: "sample=pet-1&plan=pro",
    async runScenario(app, onStateReached) {
      await app.waitForScene("pet");
      await app.page
        .getByRole("button", { name: app.t("camera.shutter"), disabled: false })
        .hover();
      await app.page.mouse.down();
      await app
        .getControl(app.t("camera.shutter"))
        .getByText(/\p{Nd}/u)
        .waitFor();
      await onStateReached("camera-burst");
      await app.page.mouse.up();
      await app.pressButton(app.t("camera.latestPhoto"));
      await app.getControl(app.t("detail.keepOnly")).waitFor();
      await onStateReached("detail-burst-saving");
    },
  },
  "paywall: slow purchase": {
    query: "sample=travel-1&billing=slow",
    async runScenario(app, onStateReached) {
      await app.selectStyle("sand");
      await app.pressShutter();
      // Before the slow prices arrive, the Purchase button becomes Try again.
      await app.waitForText(app.t("products.yearly"));
      await app.pressButton(app.t("paywall.purchase"));
      await onStateReached("paywall-purchasing");
      await app.pressButton(app.t("common.close"));
      await app.openTab("settings");
      await onStateReached("settings-purchasing");
      await app.pressButton(app.t("saveFailure.waitingPhotos", { count: 1 }));
      await app.waitForText(app.t("paywall.stillWaiting"));
      await onStateReached("paywall-delayed");
    },
  },
  "camera: focus and caption": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      // A screenshot skips to the end of the caption's animation, at opacity 0.
      await app.page.emulateMedia({ reducedMotion: "reduce" });
      await app.openApp("sample=food-2");
      await app.getControl(app.t("camera.viewfinder"), "img").hover();
      await app.waitForText(app.t("correction.warmLightBalanced"));
      await Promise.all([app.page.mouse.down(), app.page.mouse.up()]);
      await onStateReached("camera-focus-caption");
    },
  },
  "restyle: panorama without an original": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      await app.importFile(await createCroppedFile("travel-1", 2048, 400));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("detail.inLibrary"));
      for (const plan of ["pro", "unverified"]) {
        await app.openApp(
          `cameraPermission=denied&plan=${plan}&billing=offline`,
        );
        await openTile(app, 0);
        await app.pressButton(app.t("detail.restyle"));
        await app.waitForText(app.t("comparison.after"));
        await onStateReached(`restyle-panorama-${plan}`);
      }
      await app.page.evaluate(
        "Blob.prototype.arrayBuffer = () => new Promise(() => {}); null",
      );
      await app.pressButton(app.t("common.save"));
      await onStateReached("restyle-saving");
    },
  },
  "faults: slow storage": {
    query: "camera=starting&disk=slow&photoCount=1",
    async runScenario(app, onStateReached) {
      await onStateReached("camera-starting");
      await app.openTab("gallery");
      await onStateReached("gallery-loading");
      await app.openTab("camera");
      await app.importFile(getSamplePath("pet-1"));
      await onStateReached("restyle-loading");
    },
  },
  "faults: errors": {
    query: "camera=error&disk=unreadable&photoCount=1",
    async runScenario(app, onStateReached) {
      await onStateReached("camera-error");
      await app.openTab("gallery");
      await app.waitForText(app.t("gallery.errorTitle"));
      await onStateReached("gallery-error");
      await app.page.goto("/?camera=crash");
      await app.waitForText(app.t("crash.title"));
      await onStateReached("crash");
    },
  },
  "faults: detail files": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("detail.inLibrary"));
      await app.page.evaluate(
        "Blob.prototype.arrayBuffer = () => Promise.reject(new Error('Injected fault')); null",
      );
      await app.pressButton(app.t("card.open"));
      await onStateReached("detail-card-failed");
      await damageFiles(app.page, "photos");
      await app.page.reload();
      await openTile(app, 0);
      await onStateReached("detail-missing-file");
      await app.pressButton(app.t("detail.restyle"));
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("notices.saved"));
      await damageFiles(app.page, "previews");
      await damageFiles(app.page, "thumbnails");
      await app.page.reload();
      await app.openTab("gallery");
      await onStateReached("gallery-missing-thumbnails");
      await openTile(app, 0);
      await onStateReached("detail-before-missing");
    },
  },
};
