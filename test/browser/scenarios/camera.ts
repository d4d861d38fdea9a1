import type { Scenarios } from "./scenario";

export const CAMERA_SCENARIOS: Scenarios = {
  "camera: first launch": {
    query: "sample=travel-1&captureCount=3",
    async runScenario(app, onStateReached) {
      await app.waitForScene("travel");
      await onStateReached("camera");
      await app.pressButton(
        app.t("scenePicker.automaticScene", { scene: app.t("scenes.travel") }),
      );
      await app.selectStyle("sand");
      await onStateReached("camera-locked-style");
      await app.pressButton(app.t("scenePicker.open"));
      await onStateReached("scene-picker");
    },
  },
  "camera: hot phone": {
    query: "sample=pet-1&plan=pro&thermal=serious",
    async runScenario(app, onStateReached) {
      await app.waitForScene("pet");
      await onStateReached("camera-thermal");
    },
  },
  "camera: no frames": {
    query: "sample=travel-1&camera=noFrames",
    async runScenario(app, onStateReached) {
      await app.waitForText(app.t("camera.plainPreview"));
      await onStateReached("camera-plain-preview");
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
