import { chromium, type Browser } from "@playwright/test";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { findChromium } from "./findChromium";

const PORT = 8083;
const DEV_DIRECTORY = path.join(__dirname, "../dev");
const EXPO_ARGUMENTS = ["--env-file=expo.env", require.resolve("expo/bin/cli")];

type PreviewTask<Result> = (
  browser: Browser,
  baseURL: string,
) => Promise<Result>;

async function runWithBrowser<Result>(
  task: PreviewTask<Result>,
  baseURL: string,
): Promise<Result> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  return task(browser, baseURL).finally(() => browser.close());
}

/** Runs `task` on the preview at `PREVIEW_URL`, or else on a new production build. */
export async function runWithPreview<Result>(
  task: PreviewTask<Result>,
): Promise<Result> {
  if (process.env.PREVIEW_URL)
    return runWithBrowser(task, process.env.PREVIEW_URL);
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
    return await runWithBrowser(task, `http://localhost:${PORT}`);
  } finally {
    server.kill();
  }
}
