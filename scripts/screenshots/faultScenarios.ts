import { getSamplePath } from "../../test/browser/PreviewPage";
import type { Scenarios } from "../../test/browser/scenarios/scenario";

/** The states that are transient or follow an error, some forced by breaking a browser API. */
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
    },
  },
  "faults: slow storage": {
    query: "camera=starting",
    async runScenario(app, onStateReached) {
      await onStateReached("camera-starting");
      await app.page.evaluate(
        "IDBObjectStore.prototype.getAllKeys = () => ({}); Blob.prototype.arrayBuffer = () => new Promise(() => {}); null",
      );
      await app.openTab("gallery");
      await onStateReached("gallery-loading");
      await app.openTab("camera");
      await app.importFile(getSamplePath("pet-1"));
      await onStateReached("restyle-loading");
    },
  },
  "faults: errors": {
    query: "camera=error&photoCount=1",
    async runScenario(app, onStateReached) {
      await onStateReached("camera-error");
      await app.page.evaluate(
        "IDBObjectStore.prototype.getAllKeys = () => { throw new Error('Injected fault'); }; null",
      );
      await app.openTab("gallery");
      await app.waitForText(app.t("gallery.errorTitle"));
      await onStateReached("gallery-error");
      await app.page.goto("/?camera=crash");
      await app.waitForText(app.t("crash.title"));
      await onStateReached("crash");
    },
  },
};
