import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { downloadPhoto } from "./dataset/downloadPhoto";
import { getPhotoPath, readManifest } from "./dataset/manifest";

/** Downloads each photo of the manifest that `<directory>` does not hold yet. */
async function main(): Promise<void> {
  const [directory] = process.argv.slice(2);
  if (!directory) {
    throw new Error("Usage: npm run build:dataset -- <directory>");
  }
  const missingRows = readManifest().filter(
    (row) => !existsSync(getPhotoPath(directory, row)),
  );
  console.log(`Downloading ${missingRows.length} photos to ${directory}`);
  for (const row of missingRows) {
    const filePath = getPhotoPath(directory, row);
    mkdirSync(path.dirname(filePath), { recursive: true });
    try {
      writeFileSync(filePath, await downloadPhoto(row));
    } catch (error) {
      console.error(`Skipped ${filePath}: ${error}`);
      process.exitCode = 1;
    }
  }
}

void main();
