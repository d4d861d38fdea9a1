import type { JSHandle, Page } from "@playwright/test";
import path from "node:path";

import type { Bitmap } from "../../test/bitmap";
import { openSkiaPage } from "../headless/openSkiaPage";
import { runWithBrowser } from "../previewServer";
import {
  loadAtlas,
  type RenderedStyle,
  type RenderStyles,
} from "./photoRenderer";

/** Chromium limits the size of a DevTools message, so pixels cross in chunks. */
const CHUNK_BYTE_COUNT = 6_000_000;

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString("base64");
}

async function uploadBytes(
  page: Page,
  bytes: Uint8Array,
): Promise<JSHandle<Uint8Array>> {
  const handle = await page.evaluateHandle(
    (length) => new Uint8Array(length),
    bytes.length,
  );
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const base64 = encodeBase64(
      bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    );
    await handle.evaluate(
      (target, chunk) =>
        target.set(window.rendererPage.toByteArray(chunk.base64), chunk.offset),
      { base64, offset },
    );
  }
  return handle;
}

async function downloadPixels(
  outputs: JSHandle<Bitmap[]>,
  index: number,
  byteCount: number,
): Promise<Uint8Array> {
  const pixels = Buffer.alloc(byteCount);
  for (let start = 0; start < byteCount; start += CHUNK_BYTE_COUNT) {
    const base64 = await outputs.evaluate(
      (bitmaps, chunk) =>
        window.rendererPage.fromByteArray(
          bitmaps[chunk.index].pixels.subarray(chunk.start, chunk.end),
        ),
      { index, start, end: start + CHUNK_BYTE_COUNT },
    );
    pixels.write(base64, start, "base64");
  }
  return pixels;
}

async function renderInPage(
  page: Page,
  { pixels, width, height }: Bitmap,
  styles: RenderedStyle[],
): Promise<Bitmap[]> {
  const encodedStyles = (await Promise.all(styles.map(loadAtlas))).map(
    (style) => ({
      ...style,
      atlas: { ...style.atlas, pixels: encodeBase64(style.atlas.pixels) },
    }),
  );
  const source = await uploadBytes(page, pixels);
  const outputs = await source.evaluateHandle(
    async (sourcePixels, request) => {
      const { loadingStyler, toByteArray } = window.rendererPage;
      return (await loadingStyler)(
        { ...request.size, pixels: sourcePixels },
        request.encodedStyles.map((style) => ({
          ...style,
          atlas: { ...style.atlas, pixels: toByteArray(style.atlas.pixels) },
        })),
      );
    },
    { size: { width, height }, encodedStyles },
  );
  const bitmaps: Bitmap[] = [];
  for (const index of styles.keys()) {
    bitmaps.push({
      width,
      height,
      pixels: await downloadPixels(outputs, index, pixels.length),
    });
  }
  await Promise.all([source.dispose(), outputs.dispose()]);
  return bitmaps;
}

/** Gives `callback` a renderer on Chromium's WebGL, which is far faster than Skia's CPU backend. */
export function runWithGpuRenderer<Result>(
  callback: (renderStyles: RenderStyles) => Promise<Result>,
): Promise<Result> {
  return runWithBrowser(async (browser) => {
    const page = await openSkiaPage(
      browser,
      path.join(__dirname, "rendererPage.ts"),
    );
    return callback((source, styles) => renderInPage(page, source, styles));
  });
}
