import { AppState, Platform } from "react-native";

import type {
  EncodedImage,
  ExportRequest,
  ExportRunner,
} from "../lib/rendering/exportRunner";

function waitForAppStateChange(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      resolve();
    });
  });
}

/**
 * iOS refuses GPU work in the background, and Skia can then return blank tiles
 * without an error. On iOS, `runExport` therefore waits for the foreground, and
 * repeats any request during which `AppState` became "background".
 */
export function restrictToForeground(runner: ExportRunner): ExportRunner {
  if (Platform.OS !== "ios") return runner;

  async function runExport(request: ExportRequest): Promise<EncodedImage> {
    while (AppState.currentState === "background") {
      await waitForAppStateChange();
    }

    let wasInterrupted = false;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") wasInterrupted = true;
    });
    const attempt = runner.runExport(request);
    await Promise.allSettled([attempt]);
    subscription.remove();
    return wasInterrupted ? runExport(request) : attempt;
  }

  return { runExport };
}
