import { AndroidConfig, XML } from "expo/config-plugins";
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { createAndroidBackupChecks } from "./androidBackupChecks";
import type { Check } from "./check";
import {
  listAndroidLibraryDirectories,
  listAndroidPackageClasses,
} from "./expoCli";

const MANIFEST_PATH = "src/main/AndroidManifest.xml";

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
  // Adds photos to the device library up to Android 10.
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const EXPECTED_GRADLE_PROPERTIES = [
  // Camera frames expose native buffers from API 28.
  "android.minSdkVersion=28",
  // Crunching would re-encode the LUTs.
  "android.enablePngCrunchInReleaseBuilds=false",
  "AsyncStorage_db_size_in_MB=256",
];

const { getMainActivityOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Merges as Gradle does, except for Maven artifacts, which only a build downloads. */
async function listMergedPermissions(appDirectory: string): Promise<string[]> {
  const manifests = await Promise.all(
    [appDirectory, ...listAndroidLibraryDirectories()]
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  const declarations = manifests
    .flatMap(({ manifest }) => [
      ...(manifest["uses-permission"] ?? []),
      ...(manifest["uses-permission-sdk-23"] ?? []),
    ])
    .map((element) => element.$);

  const permissions = new Set(
    declarations.map((declaration) => declaration["android:name"]),
  );
  for (const declaration of declarations) {
    if (declaration["tools:node"] === "remove") {
      permissions.delete(declaration["android:name"]);
    }
  }
  return [...permissions].sort();
}

function createActivityChecks(appDirectory: string): Check[] {
  const readMainActivity =
    async (): Promise<AndroidConfig.Manifest.ManifestActivity> =>
      getMainActivityOrThrow(
        await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH)),
      );

  return [
    {
      description: "android: the launch mode is singleTop",
      async assertCondition() {
        const activity = await readMainActivity();
        assert.equal(activity.$["android:launchMode"], "singleTop");
      },
    },
    {
      // Expo adds schemes only to a singleTask activity, so the order of mods matters.
      description:
        "android: the activity has the development build's URL scheme",
      async assertCondition() {
        const schemes = (await readMainActivity())["intent-filter"]
          ?.flatMap(({ data }) => data ?? [])
          .map(({ $ }) => $["android:scheme"]);
        assert.ok(schemes?.includes("scenetone"), `The schemes are ${schemes}`);
      },
    },
    {
      description:
        "android: the activity passes key events to device-utilities",
      assertCondition() {
        const className =
          "com.scenetone.deviceutilities.DeviceUtilitiesPackage";
        assert.ok(
          listAndroidPackageClasses().includes(className),
          `Autolinking does not register ${className}`,
        );
      },
    },
    {
      description: "android: the portrait lock applies to large screens",
      async assertCondition() {
        const activity = await readMainActivity();
        assert.equal(activity.$["android:screenOrientation"], "portrait");
        assert.match(
          XML.format({ activity }),
          /<property android:name="android\.window\.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY" android:value="true"/,
        );
      },
    },
  ];
}

export function createAndroidChecks(prebuildDirectory: string): Check[] {
  const androidDirectory = path.join(prebuildDirectory, "android");
  const appDirectory = path.join(androidDirectory, "app");
  const gradleProperties = readFileSync(
    path.join(androidDirectory, "gradle.properties"),
    "utf8",
  ).split(/\r?\n/);

  return [
    {
      description:
        "android: no microphone, location, media-read or other unexpected permission",
      async assertCondition() {
        assert.deepEqual(
          await listMergedPermissions(appDirectory),
          EXPECTED_PERMISSIONS,
        );
      },
    },
    ...createActivityChecks(appDirectory),
    ...createAndroidBackupChecks(appDirectory),
    ...EXPECTED_GRADLE_PROPERTIES.map((property) => ({
      description: `android: ${property}`,
      assertCondition: () =>
        assert.ok(
          gradleProperties.includes(property),
          `gradle.properties lacks ${property}`,
        ),
    })),
  ];
}
