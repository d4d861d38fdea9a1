import { AndroidConfig, XML } from "expo/config-plugins";
import assert from "node:assert/strict";
import path from "node:path";

import type { Check } from "./check";

/** The photo files and their records. */
const GALLERY_DOMAINS = ["file", "database"];

interface Rule {
  $: { domain: string; path: string; requireFlags?: string };
}

interface RuleSet {
  include?: Rule[];
  exclude?: Rule[];
}

type DataExtractionRules = Record<
  "cloud-backup" | "device-transfer",
  [RuleSet]
>;

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Returns the root element of the resource that the application's `attribute` names. */
async function readRules<Rules>(
  appDirectory: string,
  attribute: string,
): Promise<Rules> {
  const sourceDirectory = path.join(appDirectory, "src/main");
  const attributes = getMainApplicationOrThrow(
    await readAndroidManifestAsync(
      path.join(sourceDirectory, "AndroidManifest.xml"),
    ),
  ).$;
  assert.equal(attributes["android:allowBackup"], "true");
  const resourceName = attributes[attribute]?.replace("@", "");
  assert.ok(resourceName, `The application element lacks ${attribute}`);

  const xml = await XML.readXMLAsync({
    path: path.join(sourceDirectory, `res/${resourceName}.xml`),
  });
  return Object.values(xml)[0] as Rules;
}

/** Returns the domains that `rules` cover entirely, under exactly `requireFlags`. */
function listDomains(rules: Rule[] = [], requireFlags?: string): string[] {
  return rules
    .filter(({ $ }) => $.path === "." && $.requireFlags === requireFlags)
    .map(({ $ }) => $.domain);
}

export function createAndroidBackupChecks(appDirectory: string): Check[] {
  const readExtractionRules = (): Promise<DataExtractionRules> =>
    readRules(appDirectory, "android:dataExtractionRules");

  return [
    {
      description: "android 12+: a device transfer includes files and records",
      async assertCondition() {
        const [rules] = (await readExtractionRules())["device-transfer"];
        assert.deepEqual(listDomains(rules.include), GALLERY_DOMAINS);
        assert.equal(rules.exclude, undefined);
      },
    },
    {
      description: "android 12+: a cloud backup excludes files and records",
      async assertCondition() {
        const [rules] = (await readExtractionRules())["cloud-backup"];
        for (const domain of GALLERY_DOMAINS) {
          assert.ok(
            listDomains(rules.exclude).includes(domain),
            `cloud-backup does not exclude the ${domain} domain`,
          );
        }
      },
    },
    {
      description:
        "android 9 to 11: only a device transfer includes files and records",
      async assertCondition() {
        const { include } = await readRules<RuleSet>(
          appDirectory,
          "android:fullBackupContent",
        );
        assert.deepEqual(
          listDomains(include, "deviceToDeviceTransfer"),
          GALLERY_DOMAINS,
        );
        assert.equal(include?.length, GALLERY_DOMAINS.length);
      },
    },
  ];
}
