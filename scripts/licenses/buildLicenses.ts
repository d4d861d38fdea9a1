import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import { dependencies } from "../../package.json";

const OUTPUT_PATH = "assets/licenses.json";
/** A blank line, or the newline before a list item that starts with "* ". */
const PARAGRAPH_SEPARATOR = /\n\s*\n|\n(?= *\* )/;

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

const manifestSchema = z.object({
  license: z.string(),
  homepage: z.string().optional(),
});

/** MPL-2.0 requires telling each recipient of the app how to obtain the source. */
const SOURCE_NOTICES: Partial<Record<string, string>> = {
  exifreader:
    "The source code of ExifReader is available at https://github.com/mattiasw/ExifReader",
};

/** Removes comment markers, boxes of asterisks and horizontal rules. */
function removeDecoration(text: string): string {
  return text
    .replace(/^\/\//gm, "")
    .replace(/^\*(.*)\*$/gm, "$1")
    .replace(/^ *[-=*]{3,} *$/gm, "");
}

/** Joins hard-wrapped lines, so that the text reflows at a phone's width. */
function readParagraphs(filePath: string): string {
  return removeDecoration(readFileSync(filePath, "utf8"))
    .trim()
    .split(PARAGRAPH_SEPARATOR)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

function readPackageLicense(name: string): LicenseEntry {
  const directory = path.join("node_modules", name);
  const { license, homepage } = manifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")),
  );
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readParagraphs(path.join(directory, fileName)));
  const sourceNotice = SOURCE_NOTICES[name];
  if (sourceNotice !== undefined) texts.unshift(sourceNotice);
  // Some packages name their license without including its text.
  return {
    name,
    license,
    text:
      texts.join("\n\n") || `${license} License\n\n${homepage ?? ""}`.trim(),
  };
}

const apacheLicense = readParagraphs("assets/models/LICENSE-APACHE-2.0.txt");

const entries: LicenseEntry[] = [
  {
    name: "MediaPipe MobileNetV2",
    license: "Apache-2.0",
    text: `Scenetone's scene classifier is a modified part of a model by Google's MediaPipe authors.\n\n${apacheLicense}`,
  },
  {
    name: "TensorFlow Lite and LiteRT",
    license: "Apache-2.0",
    text: `Copyright The TensorFlow Authors.\n\n${apacheLicense}`,
  },
  { ...readPackageLicense("canvaskit-wasm"), name: "Skia" },
  ...Object.keys(dependencies).map(readPackageLicense),
];

writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
console.log(`Wrote ${entries.length} licenses to ${OUTPUT_PATH}`);
