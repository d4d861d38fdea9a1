import { chromium, type Browser } from "@playwright/test";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { findChromium } from "./findChromium";

const PORT = 8083;
const DEV_DIRECTORY = path.join(__dirname, "../dev");
const EXPO_ARGUMENTS = ["--env-file=expo.env", require.resolve("expo/bin/cli")];

/** Builds the preview for production, serves it and runs `task` with a browser. */
export async function runWithPreview<Result>(
  task: (browser: Browser, baseURL: string) => Promise<Result>,
): Promise<Result> {
  execFileSync(
    process.execPath,
    [...EXPO_ARGUMENTS, "export", "--platform", "web"],
    { cwd: DEV_DIRECTORY },
  );
  const server = spawn(
    process.execPath,
    [...EXPO_ARGUMENTS, "serve", "--port", String(PORT)],
    { cwd: DEV_DIRECTORY, stdio: ["ignore", "pipe", "inherit"] },
  );
  try {
    await once(server.stdout, "data");
    const browser = await chromium.launch({ executablePath: findChromium() });
    return await task(browser, `http://localhost:${PORT}`).finally(() =>
      browser.close(),
    );
  } finally {
    server.kill();
  }
}
