import { AndroidConfig, XML } from "expo/config-plugins";
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Check } from "./check";
import { listAndroidLibraryDirectories } from "./expoCli";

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

type DataExtractionRules = {
  "data-extraction-rules": Record<
    string,
    { exclude: { $: { domain: string; path: string } }[] }[]
  >;
};

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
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

async function assertBackupIsDisabled(appDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(
    path.join(appDirectory, MANIFEST_PATH),
  );
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes["android:allowBackup"], "false");
  assert.equal(
    attributes["android:dataExtractionRules"],
    "@xml/data_extraction_rules",
  );

  const rules = (await XML.readXMLAsync({
    path: path.join(appDirectory, "src/main/res/xml/data_extraction_rules.xml"),
  })) as DataExtractionRules;
  for (const section of ["cloud-backup", "device-transfer"]) {
    const [{ exclude }] = rules["data-extraction-rules"][section];
    for (const domain of ["file", "database"]) {
      assert.ok(
        exclude.some(({ $ }) => $.domain === domain && $.path === "."),
        `${section} does not exclude the ${domain} domain`,
      );
    }
  }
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
    {
      description: "android: cloud backup and device transfer are disabled",
      assertCondition: () => assertBackupIsDisabled(appDirectory),
    },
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
