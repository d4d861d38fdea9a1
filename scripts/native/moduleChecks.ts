import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { Check } from "./check";
import {
  listLinkedModuleClasses,
  type NativePlatform,
  PROJECT_ROOT,
} from "./expoCli";

const MODULE_NAMES = ["device-utilities", "store-billing"];

const SOURCE_SETS = {
  ios: { language: "Swift", directory: "ios", extension: ".swift" },
  android: {
    language: "Kotlin",
    directory: "android/src/main/java",
    extension: ".kt",
  },
};

registerDynamicLanguage({ Kotlin: kotlin, Swift: swift });

interface SourceFile {
  filePath: string;
  /** Derived from the path, so a Kotlin class includes its package. */
  className: string;
}

function listSourceFiles(
  moduleName: string,
  platform: NativePlatform,
): SourceFile[] {
  const { directory, extension } = SOURCE_SETS[platform];
  const sourceRoot = path.join(PROJECT_ROOT, "modules", moduleName, directory);
  return readdirSync(sourceRoot, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => ({
      filePath: path.join(sourceRoot, relativePath),
      className: relativePath
        .slice(0, -extension.length)
        .replaceAll(path.sep, "."),
    }));
}

/** The parser recovers from a missing token by inserting an empty leaf. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isError =
    node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

function listSyntaxErrorLocations(
  filePath: string,
  language: string,
): string[] {
  const root = parse(language, readFileSync(filePath, "utf8")).root();
  return findSyntaxErrors(root).map(
    (node) => `${filePath}:${node.range().start.line + 1}`,
  );
}

export function createModuleChecks(platform: NativePlatform): Check[] {
  const { language } = SOURCE_SETS[platform];
  const linkedClasses = listLinkedModuleClasses(platform);

  return MODULE_NAMES.flatMap((moduleName) => {
    const sourceFiles = listSourceFiles(moduleName, platform);
    return [
      {
        description: `${platform}: ${moduleName} is linked`,
        assertCondition() {
          assert.ok(
            sourceFiles.some(({ className }) =>
              linkedClasses.includes(className),
            ),
            `Autolinking registers no class of modules/${moduleName}`,
          );
        },
      },
      {
        description: `${platform}: the ${language} of ${moduleName} parses (syntax only)`,
        assertCondition() {
          const errorLocations = sourceFiles.flatMap(({ filePath }) =>
            listSyntaxErrorLocations(filePath, language),
          );
          assert.deepEqual(errorLocations, []);
        },
      },
    ] satisfies Check[];
  });
}
