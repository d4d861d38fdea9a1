import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Check } from "./check";
import {
  CAN_COMPILE_BYTECODE,
  type NativePlatform,
  PROJECT_ROOT,
} from "./expoCli";

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const MODEL_PATH = "assets/models/scene-classifier.tflite";
const LUT_DIRECTORY = "assets/luts";
const LUT_COUNT = 24;

interface ExportMetadata {
  fileMetadata: Record<
    NativePlatform,
    { bundle: string; assets: { path: string }[] }
  >;
}

interface Bundle {
  code: Buffer;
  assets: Buffer[];
  /** Relative to the project root, with a leading slash. */
  modulePaths: string[];
}

function readBundle(exportDirectory: string, platform: NativePlatform): Bundle {
  const readExportedFile = (filePath: string): Buffer =>
    readFileSync(path.join(exportDirectory, filePath));
  const metadata: ExportMetadata = JSON.parse(
    readExportedFile("metadata.json").toString(),
  );
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    code: readExportedFile(bundle),
    assets: assets.map((asset) => readExportedFile(asset.path)),
    modulePaths: JSON.parse(readExportedFile(`${bundle}.map`).toString())
      .sources,
  };
}

function assertAssetIsBundled(bundle: Bundle, assetPath: string): void {
  const expectedBytes = readFileSync(path.join(PROJECT_ROOT, assetPath));
  assert.ok(
    bundle.assets.some((bytes) => bytes.equals(expectedBytes)),
    `${assetPath} is missing from the exported assets`,
  );
}

export function createBundleChecks(
  exportDirectory: string,
  platform: NativePlatform,
): Check[] {
  const bundle = readBundle(exportDirectory, platform);
  const bytecodeCheck: Check = {
    description: `${platform}: the bundle is Hermes bytecode`,
    assertCondition() {
      assert.equal(bundle.code.toString("hex", 0, 8), HERMES_MAGIC_NUMBER);
    },
  };

  return [
    ...(CAN_COMPILE_BYTECODE ? [bytecodeCheck] : []),
    {
      description: `${platform}: the bundle includes the scene classifier`,
      assertCondition: () => assertAssetIsBundled(bundle, MODEL_PATH),
    },
    {
      description: `${platform}: the bundle includes the ${LUT_COUNT} LUTs`,
      assertCondition() {
        const fileNames = readdirSync(
          path.join(PROJECT_ROOT, LUT_DIRECTORY),
        ).filter((fileName) => fileName.endsWith(".png"));
        assert.equal(fileNames.length, LUT_COUNT);
        for (const fileName of fileNames) {
          assertAssetIsBundled(bundle, `${LUT_DIRECTORY}/${fileName}`);
        }
      },
    },
    {
      description: `${platform}: the bundle includes nothing from dev/, test/ or scripts/`,
      assertCondition() {
        // A change in the source map's path format would make the filter match nothing.
        assert.ok(
          bundle.modulePaths.includes("/index.tsx"),
          "The source map does not list /index.tsx",
        );
        const unexpectedPaths = bundle.modulePaths.filter((modulePath) =>
          /^\/(dev|test|scripts)\//.test(modulePath),
        );
        assert.deepEqual(unexpectedPaths, []);
      },
    },
  ];
}
