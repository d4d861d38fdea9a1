import { getSamplePath } from "../../test/browser/PreviewPage";
import type { STATE_TOURS } from "../../test/browser/stateTours";

/** The states that are transient or follow an error, some forced by breaking a browser API. */
export const FAULT_TOURS: typeof STATE_TOURS = {
  burst: {
    query: "sample=pet-2&plan=pro",
    async runTour(app, visit) {
      await app.waitForScene("pet");
      await app.page
        .getByRole("button", { name: app.t("camera.shutter"), disabled: false })
        .hover();
      await app.page.mouse.down();
      await app
        .getControl(app.t("camera.shutter"))
        .getByText(/\p{Nd}/u)
        .waitFor();
      await visit("camera-burst");
    },
  },
  "slow storage": {
    query: "camera=starting",
    async runTour(app, visit) {
      await visit("camera-starting");
      await app.page.evaluate(
        "IDBObjectStore.prototype.getAllKeys = () => ({}); Blob.prototype.arrayBuffer = () => new Promise(() => {}); null",
      );
      await app.openTab("gallery");
      await visit("gallery-loading");
      await app.openTab("camera");
      await app.importFile(getSamplePath("pet-2"));
      await visit("restyle-loading");
    },
  },
  errors: {
    query: "camera=error&photoCount=1",
    async runTour(app, visit) {
      await visit("camera-error");
      await app.page.evaluate(
        "IDBObjectStore.prototype.getAllKeys = () => { throw new Error('Injected fault'); }; null",
      );
      await app.openTab("gallery");
      await app.waitForText(app.t("gallery.errorTitle"));
      await visit("gallery-error");
      await app.page.evaluate("String.prototype.toLocaleUpperCase = null");
      await app.openTab("settings");
      await app.waitForText(app.t("crash.title"));
      await visit("crash");
    },
  },
};
