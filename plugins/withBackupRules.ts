import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from "expo/config-plugins";
import path from "node:path";

/** The documents directory and AsyncStorage. */
const GALLERY_DOMAINS = ["file", "database"];
/** Android traverses each domain separately, so excluding "root" is not enough. */
const ALL_DOMAINS = ["root", "sharedpref", "external", ...GALLERY_DOMAINS];

function createRules(
  domains: string[],
  attributes: Record<string, string> = {},
): XML.XMLObject[] {
  return domains.map((domain) => ({ $: { domain, path: ".", ...attributes } }));
}

const RULE_RESOURCES: {
  attribute: string;
  name: string;
  xml: XML.XMLObject;
}[] = [
  // Android 12 and later.
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: {
      "data-extraction-rules": {
        "cloud-backup": { exclude: createRules(ALL_DOMAINS) },
        "device-transfer": { include: createRules(GALLERY_DOMAINS) },
      },
    },
  },
  // Android 9 to 11, where `allowBackup: false` would disable the transfer too. A
  // cloud transport lacks the required flag, so no rule includes anything for it.
  {
    attribute: "android:fullBackupContent",
    name: "full_backup_content",
    xml: {
      "full-backup-content": {
        include: createRules(GALLERY_DOMAINS, {
          requireFlags: "deviceToDeviceTransfer",
        }),
      },
    },
  },
];

const withRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const { name, xml } of RULE_RESOURCES) {
        await XML.writeXMLAsync({
          path: path.join(
            modConfig.modRequest.platformProjectRoot,
            `app/src/main/res/xml/${name}.xml`,
          ),
          xml,
        });
      }
      return modConfig;
    },
  ]);

const withManifestAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    for (const { attribute, name } of RULE_RESOURCES) {
      application.$[attribute] = `@xml/${name}`;
    }
    return modConfig;
  });

/** Includes the gallery in Android's device transfer, and nothing in its cloud backup. */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleResources, withManifestAttributes]);

export default withBackupRules;
