// Checks the iOS and Android builds as far as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createAndroidChecks } from "./androidChecks";
import { createBundleChecks } from "./bundleChecks";
import { runChecks } from "./check";
import {
  CAN_COMPILE_BYTECODE,
  exportBundles,
  generateNativeProjects,
  PLATFORMS,
} from "./expoCli";
import { createIosChecks } from "./iosChecks";
import { createModuleChecks } from "./moduleChecks";

async function checkNativeProjects(prebuildDirectory: string): Promise<void> {
  generateNativeProjects(prebuildDirectory);
  await runChecks([
    ...createIosChecks(prebuildDirectory),
    ...createAndroidChecks(prebuildDirectory),
  ]);
}

async function checkBundles(exportDirectory: string): Promise<void> {
  if (!CAN_COMPILE_BYTECODE) {
    console.log("SKIP Hermes bytecode: there is no compiler for Linux on Arm");
  }
  exportBundles(exportDirectory);
  await runChecks(
    PLATFORMS.flatMap((platform) =>
      createBundleChecks(exportDirectory, platform),
    ),
  );
}

async function main(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "scenetone-"));
  try {
    await runChecks(PLATFORMS.flatMap(createModuleChecks));
    await checkNativeProjects(path.join(temporaryDirectory, "prebuild"));
    await checkBundles(path.join(temporaryDirectory, "export"));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void main();
