import type { Scenarios } from "./scenario";

export const CAMERA_SCENARIOS: Scenarios = {
  "camera: first launch": {
    query: "sample=travel-1&captureCount=3",
    async runScenario(app, onStateReached) {
      await app.waitForScene("travel");
      await onStateReached("camera");
      await app.getControl(app.t("camera.viewfinder"), "img").hover();
      await app.page.mouse.down();
      await app.waitForText(app.t("comparison.before"));
      await onStateReached("camera-before");
      await app.page.mouse.up();
      await app.pressButton(
        app.t("scenePicker.automaticScene", { scene: app.t("scenes.travel") }),
      );
      await app.selectStyle("sand");
      await app.getControl(app.t("camera.flash"), "switch").click();
      await onStateReached("camera-locked-style");
      await app.pressButton(app.t("scenePicker.open"));
      await onStateReached("scene-picker");
      await app.getControl(app.t("scenes.portrait"), "radio").click();
      await app.page.getByRole("dialog").waitFor({ state: "detached" });
      await app.pressButton(app.t("camera.flip"));
      // The picker stays open, since nothing answers its file chooser.
      await Promise.all([
        app.page.waitForEvent("filechooser"),
        app.pressButton(app.t("common.importPhoto")),
      ]);
      await onStateReached("camera-front-importing");
    },
  },
  "camera: options": {
    query: "sample=pet-1&plan=pro",
    async runScenario(app, onStateReached) {
      const tenSeconds = app.t("camera.seconds", { seconds: 10 });
      await app.waitForScene("pet");
      await app.pressButton(app.t("camera.options"));
      await app.getControl("1:1", "radio").click();
      await onStateReached("camera-options");
      for (const name of ["9:16", tenSeconds, app.t("camera.on")])
        await app.getControl(name, "radio").click();
      await app.closeSheet();
      await onStateReached("camera-grid");
      await app.pressShutter();
      await onStateReached("camera-countdown");
    },
  },
  "camera: hot phone, sideways over a table": {
    query: "sample=food-2&thermal=serious&orientation=left&tilt=30&pitch=82",
    async runScenario(app, onStateReached) {
      await app.waitForScene("food");
      await app.pressButton(app.t("camera.options"));
      for (const name of ["1:1", app.t("camera.on")])
        await app.getControl(name, "radio").click();
      await app.closeSheet();
      await onStateReached("camera-thermal-overhead");
    },
  },
  "camera: no frames, unverified plan": {
    query: "sample=travel-1&camera=noFrames&plan=unverified&billing=offline",
    async runScenario(app, onStateReached) {
      await app.waitForText(app.t("camera.sceneAfterShot"));
      await onStateReached("camera-plain-preview");
      await app.pressButton(app.t("scenePicker.open"));
      await onStateReached("scene-picker-automatic");
      await app.getControl(app.t("scenes.travel"), "radio").click();
      await app.page.getByRole("dialog").waitFor({ state: "detached" });
      await onStateReached("camera-plain-locked-scene");
    },
  },
  "camera: interrupted": {
    query: "camera=interrupted",
    async runScenario(app, onStateReached) {
      await app.waitForText(app.t("camera.unavailable.inUse"));
      await onStateReached("camera-interrupted");
    },
  },
  "camera: permission denied": {
    query: "cameraPermission=denied",
    async runScenario(app, onStateReached) {
      await app.waitForText(app.t("camera.deniedTitle"));
      await onStateReached("camera-denied");
    },
  },
};
