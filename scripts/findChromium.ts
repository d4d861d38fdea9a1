import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH` if it is set, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory: string) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      )
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(", ")}; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
