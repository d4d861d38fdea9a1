import { parseArgs } from "node:util";

import { STYLE_IDS } from "../../lib/catalog/styles";
import type { StyleDirectoryOptions } from "./styleDirectory";

const USAGE =
  "Usage: npm run style:photos -- <inputDirectory> <outputDirectory> [--style <id> | --correction-only] [--sheet]";

export function parseOptions(args: string[]): StyleDirectoryOptions {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      style: { type: "string" },
      "correction-only": { type: "boolean", default: false },
      sheet: { type: "boolean", default: false },
    },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const styleId = STYLE_IDS.find((id) => id === values.style);
  if (styleId !== values.style) {
    throw new Error(
      `--style must be one of ${STYLE_IDS.join(", ")}; received "${values.style}"`,
    );
  }
  if (styleId !== undefined && values["correction-only"]) {
    throw new Error("--style and --correction-only are mutually exclusive");
  }
  return {
    inputDirectory: positionals[0],
    outputDirectory: positionals[1],
    styleId,
    isCorrectionOnly: values["correction-only"],
    hasSheet: values.sheet,
  };
}
