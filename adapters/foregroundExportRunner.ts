import { AppState, Platform } from "react-native";

import type { ExportRunner } from "../lib/rendering/exportRunner";

function waitForAppStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      resolve();
    });
  });
}

/** Repeats `task` if `AppState` became "background" while it ran. */
async function runInForeground<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  while (AppState.currentState === "background") {
    await waitForAppStateChange();
  }

  let wasInterrupted = false;
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") wasInterrupted = true;
  });
  const attempt = task();
  await Promise.allSettled([attempt]);
  subscription.remove();
  return wasInterrupted ? runInForeground(task) : attempt;
}

/**
 * iOS refuses GPU work in the background, and Skia can then return blank tiles
 * without an error. On iOS, each request therefore runs wholly in the foreground.
 */
export function restrictToForeground(runner: ExportRunner): ExportRunner {
  if (Platform.OS !== "ios") return runner;
  return {
    runExport: (request) => runInForeground(() => runner.runExport(request)),
    runConversion: (request) =>
      runInForeground(() => runner.runConversion(request)),
  };
}
