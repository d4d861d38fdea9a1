import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PORT = 8082;
/** A running preview to test instead of starting one. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  outputDir: "output/browser-tests",
  fullyParallel: true,
  workers: 2,
  // The first test waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        port: PORT,
        env: { CI: "true" },
        stderr: "ignore",
      },
});
