import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Check } from "./check";
import { listIosSourcePackages, PROJECT_ROOT } from "./expoCli";

/** plugins/withUsageDescriptions.ts explains the third, which is never requested. */
const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** expo-dev-launcher adds this key, and a build phase that strips it from releases. */
const DEBUG_USAGE_KEY = "NSLocalNetworkUsageDescription";

function listUsageKeys(filePath: string): string[] {
  const keys =
    readFileSync(filePath, "utf8").match(/NS\w+UsageDescription/g) ?? [];
  return keys.filter((key) => key !== DEBUG_USAGE_KEY).sort();
}

function listLanguageTags(): string[] {
  return readdirSync(path.join(PROJECT_ROOT, "assets/locales"))
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => path.basename(fileName, ".json"));
}

export function createIosChecks(prebuildDirectory: string): Check[] {
  const appDirectory = path.join(prebuildDirectory, "ios/Scenetone");

  return [
    {
      description:
        "ios: no microphone, location or other unexpected usage description",
      assertCondition() {
        assert.deepEqual(
          listUsageKeys(path.join(appDirectory, "Info.plist")),
          EXPECTED_USAGE_KEYS,
        );
      },
    },
    {
      description: "ios: every locale has its usage descriptions",
      assertCondition() {
        for (const languageTag of listLanguageTags()) {
          const stringsPath = path.join(
            appDirectory,
            `Supporting/${languageTag}.lproj/InfoPlist.strings`,
          );
          assert.deepEqual(listUsageKeys(stringsPath), EXPECTED_USAGE_KEYS);
        }
      },
    },
    {
      description: "ios: backups include the records in AsyncStorage",
      assertCondition() {
        assert.match(
          readFileSync(path.join(appDirectory, "Info.plist"), "utf8"),
          /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
        );
      },
    },
    {
      // VisionCamera includes the C++ headers of the RNWorklets pod.
      description: "ios: Reanimated and Worklets are built from source",
      assertCondition() {
        assert.deepEqual(listIosSourcePackages(), [
          "react-native-reanimated",
          "react-native-worklets",
        ]);
      },
    },
  ];
}
