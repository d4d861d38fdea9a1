import sharp, { type Region } from "sharp";

import type { ManifestRow } from "./manifest";

const JPEG_QUALITY = 78;

/** Stores each photo stretched to 256×256. `width` and `height` undo that. */
const STRETCHED_REPOSITORY = "hai4h/cnn-edge-detection";

/** A `path` that ends in this W3C media fragment names a region of its file. */
const REGION_PREFIX = "#xywh=";

function parseRegion(fragment: string): Region {
  const [left, top, width, height] = fragment.split(",").map(Number);
  return { left, top, width, height };
}

/** Downloads the original of `row` from GitHub and returns the dataset's JPEG. */
export async function downloadPhoto(row: ManifestRow): Promise<Buffer> {
  const [filePath, fragment] = row.path.split(REGION_PREFIX);
  const encodedPath = filePath.split("/").map(encodeURIComponent).join("/");
  const url = `https://github.com/${row.repository}/raw/${row.commit}/${encodedPath}`;
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const original = sharp(
    new Uint8Array(await response.arrayBuffer()),
  ).autoOrient();
  const photo = fragment ? original.extract(parseRegion(fragment)) : original;
  const fit = row.repository === STRETCHED_REPOSITORY ? "fill" : "cover";
  return photo
    .resize(row.width, row.height, { fit })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
