import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type ResizeOptions } from "sharp";

import { readBitmap, type Bitmap } from "../../test/bitmap";

const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|png)$/i;

/** Returns the sorted, relative paths of the JPEG and PNG files under `directory`, except hidden ones. */
export async function listPhotoPaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  const photoPaths = entries
    .filter(
      (entry) =>
        !entry.isDirectory() &&
        !entry.name.startsWith(".") &&
        PHOTO_EXTENSION_PATTERN.test(entry.name),
    )
    .map((entry) =>
      path.relative(directory, path.join(entry.parentPath, entry.name)),
    );
  if (photoPaths.length === 0) {
    throw new Error(`Directory "${directory}" contains no JPEG or PNG file`);
  }
  return photoPaths.sort();
}

/** Returns `<name>.png` for each path. Photos that share a name keep their extensions: `a.jpg.png`. */
export function getOutputPaths(photoPaths: string[]): string[] {
  const stems = photoPaths.map((photoPath) =>
    photoPath.replace(PHOTO_EXTENSION_PATTERN, ""),
  );
  // File systems on macOS and Windows ignore case.
  const usedNames = [...stems, ...photoPaths].map((name) => name.toLowerCase());
  return stems.map((stem, index) => {
    const name = stem.toLowerCase();
    const isUnique = usedNames.indexOf(name) === usedNames.lastIndexOf(name);
    return `${isUnique ? stem : photoPaths[index]}.png`;
  });
}

/** Decodes a photo as the app does: upright, in sRGB and composited on white. */
export async function readPhoto(
  filePath: string,
  resizeOptions?: ResizeOptions,
): Promise<Bitmap> {
  return readBitmap(
    sharp(await readFile(filePath), { failOn: "error" })
      .autoOrient()
      .flatten({ background: "white" })
      .resize(resizeOptions)
      .toColorspace("srgb"),
  );
}
