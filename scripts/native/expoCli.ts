import { execFileSync } from "node:child_process";
import { copyFileSync, mkdirSync, symlinkSync } from "node:fs";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "../..");

export const PLATFORMS = ["ios", "android"] as const;

export type NativePlatform = (typeof PLATFORMS)[number];

/** hermes-compiler has no binary for Linux on Arm. */
export const CAN_COMPILE_BYTECODE = !(
  process.platform === "linux" && process.arch === "arm64"
);

/** Returns stdout. On failure, throws an error whose message includes stderr. */
function runExpoBinary(
  name: "cli" | "autolinking",
  args: string[],
  cwd = PROJECT_ROOT,
): string {
  const binaryPath = require.resolve(`expo/bin/${name}`);
  return execFileSync(process.execPath, [binaryPath, ...args], {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

export function exportBundles(outputDirectory: string): void {
  runExpoBinary("cli", [
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${outputDirectory}`,
    "--source-maps",
    ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
  ]);
}

/** Prebuilds a linked copy of the project, so an existing ios/ or android/ is untouched. */
export function generateNativeProjects(outputDirectory: string): void {
  mkdirSync(outputDirectory);
  // Prebuild may rewrite these two files.
  for (const name of ["app.json", "package.json"]) {
    copyFileSync(
      path.join(PROJECT_ROOT, name),
      path.join(outputDirectory, name),
    );
  }
  for (const name of ["assets", "modules", "node_modules", "plugins"]) {
    symlinkSync(
      path.join(PROJECT_ROOT, name),
      path.join(outputDirectory, name),
      "junction",
    );
  }
  runExpoBinary("cli", ["prebuild", "--no-install"], outputDirectory);
}

function queryAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(
    runExpoBinary("autolinking", [command, "--platform", platform, "--json"]),
  );
}

interface AppleModules {
  configuration?: { buildFromSource: string[] };
  modules: { modules: { class: string }[] }[];
}

interface GradleProject {
  sourceDir: string;
  modules: { classifier: string }[];
  packages: string[];
}

interface AndroidModules {
  modules: { projects?: GradleProject[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } } }
  >;
}

function listExpoGradleProjects(): GradleProject[] {
  const { modules } = queryAutolinking<AndroidModules>("resolve", "android");
  return modules.flatMap(({ projects }) => projects ?? []);
}

/** Returns the Expo module classes that the app registers; qualified on Android. */
export function listLinkedModuleClasses(platform: NativePlatform): string[] {
  if (platform === "android") {
    return listExpoGradleProjects()
      .flatMap(({ modules }) => modules)
      .map(({ classifier }) => classifier);
  }
  return queryAutolinking<AppleModules>("resolve", "apple")
    .modules.flatMap(({ modules }) => modules)
    .map((module) => module.class);
}

/** Returns the packages that CocoaPods compiles instead of using Expo's binaries. */
export function listIosSourcePackages(): string[] {
  const { configuration } = queryAutolinking<AppleModules>("resolve", "apple");
  return configuration?.buildFromSource ?? [];
}

/** Returns the qualified `Package` classes, which receive the activity's events. */
export function listAndroidPackageClasses(): string[] {
  return listExpoGradleProjects().flatMap(({ packages }) => packages);
}

/** Returns the Gradle project directory of every autolinked library. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = queryAutolinking<ReactNativeConfig>(
    "react-native-config",
    "android",
  );
  return [
    ...listExpoGradleProjects(),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
