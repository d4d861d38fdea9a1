import { chromium, type Browser } from "@playwright/test";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { findChromium } from "./findChromium";

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8083);
export const ROOT_DIRECTORY = path.join(__dirname, "..");
/** Relative to dev/. */
const EXPO_ARGUMENTS = ["--env-file=expo.env", "../node_modules/expo/bin/cli"];

/** Makes a production build of the checkout at `rootDirectory` and returns its directory. */
export function buildPreview(rootDirectory: string): string {
  const devDirectory = path.join(rootDirectory, "dev");
  execFileSync(
    process.execPath,
    [...EXPO_ARGUMENTS, "export", "--platform", "web"],
    { cwd: devDirectory },
  );
  return path.join(devDirectory, "dist");
}

export async function runWithServer<Result>(
  buildDirectory: string,
  port: number,
  task: (baseURL: string) => Promise<Result>,
): Promise<Result> {
  const server = spawn(
    process.execPath,
    [...EXPO_ARGUMENTS, "serve", buildDirectory, "--port", String(port)],
    {
      cwd: path.join(ROOT_DIRECTORY, "dev"),
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  try {
    await once(server.stdout, "data");
    return await task(`http://localhost:${port}`);
  } finally {
    server.kill();
  }
}

export async function runWithBrowser<Result>(
  task: (browser: Browser) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  return task(browser).finally(() => browser.close());
}

/** Runs `task` on the preview at `PREVIEW_URL`, or else on a new production build. */
export function runWithPreview<Result>(
  task: (browser: Browser, baseURL: string) => Promise<Result>,
): Promise<Result> {
  const runTask = (baseURL: string): Promise<Result> =>
    runWithBrowser((browser) => task(browser, baseURL));
  return process.env.PREVIEW_URL
    ? runTask(process.env.PREVIEW_URL)
    : runWithServer(buildPreview(ROOT_DIRECTORY), PREVIEW_PORT, runTask);
}
