import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";

import { findChromium } from "./scripts/findChromium";

const PORT = 8082;
const EXPO_COMMAND = "node --env-file=expo.env ../node_modules/expo/bin/cli";
/** A running preview to test instead of starting one. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  outputDir: "output/browser-tests",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    // The viewfinder's surface scales with the pixel ratio.
    deviceScaleFactor: 0.5,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Chromium would start these in every context, for a second of CPU time.
        "--disable-features=SpareRendererForSitePerProcess,WebUIOmniboxPopup,WebUIOmniboxAimPopup",
        // A page closes before optimized code saves the time that compiling it takes.
        "--js-flags=--disable-optimizing-compilers --wasm-lazy-validation",
      ],
    },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: [
          `${EXPO_COMMAND} export --platform web --no-minify --max-workers ${availableParallelism()}`,
          `${EXPO_COMMAND} serve --port ${PORT}`,
        ].join(" && "),
        cwd: "dev",
        // Otherwise Expo warns that it skips its check of the web dependencies.
        env: { EXPO_NO_WEB_SETUP: "0" },
        port: PORT,
        timeout: 600_000,
      },
});
