import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from "expo/config-plugins";
import path from "node:path";

const RESOURCE_NAME = "data_extraction_rules";

// Android walks each domain separately, so excluding "root" is not enough.
const EXCLUDED_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const exclude = EXCLUDED_DOMAINS.map((domain) => ({
        $: { domain, path: "." },
      }));
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        ),
        xml: {
          "data-extraction-rules": {
            "cloud-backup": { exclude },
            "device-transfer": { exclude },
          },
        },
      });
      return modConfig;
    },
  ]);

const withManifestAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` does not stop device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withManifestAttribute]);

export default withDataExtractionRules;
