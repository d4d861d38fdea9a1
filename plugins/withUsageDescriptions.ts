import type { ConfigPlugin } from "expo/config-plugins";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const LOCALES_DIRECTORY = path.join(__dirname, "../assets/locales");

const localeSchema = z.object({
  permissions: z.object({ camera: z.string(), addToLibrary: z.string() }),
});

function readUsageDescriptions(languageTag: string): Record<string, string> {
  const json = readFileSync(
    path.join(LOCALES_DIRECTORY, `${languageTag}.json`),
    "utf8",
  );
  const { permissions } = localeSchema.parse(JSON.parse(json));
  return {
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryAddUsageDescription: permissions.addToLibrary,
    // The app never requests read access, but App Store Connect rejects a binary
    // that references PhotoKit's read APIs without this key (ITMS-90683).
    NSPhotoLibraryUsageDescription: permissions.addToLibrary,
  };
}

/** Expo writes each value into InfoPlist.strings between quotes, unescaped. */
function escapeValues(strings: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [
      key,
      value.replace(/["\\]/g, "\\$&"),
    ]),
  );
}

/** Takes the iOS permission prompts from the app's own translation files. */
const withUsageDescriptions: ConfigPlugin = (config) => {
  const languageTags = readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => path.basename(fileName, ".json"));

  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: { ...config.ios?.infoPlist, ...readUsageDescriptions("en") },
    },
    // Outside an `ios` key, the strings would also become Android resources.
    locales: Object.fromEntries(
      languageTags.map((languageTag) => [
        languageTag,
        { ios: escapeValues(readUsageDescriptions(languageTag)) },
      ]),
    ),
  };
};

export default withUsageDescriptions;
