import { chromium } from "@playwright/test";
import path from "node:path";

import type { Bitmap } from "../../test/bitmap";
import { findChromium } from "../findChromium";
import { openSkiaPage } from "../headless/openSkiaPage";
import { loadAtlas, type RenderStyles } from "./photoRenderer";
import type { SerializedBitmap } from "./rendererPage";

function serializeBitmap({ width, height, pixels }: Bitmap): SerializedBitmap {
  return { width, height, base64: Buffer.from(pixels).toString("base64") };
}

/** Gives `callback` a renderer on Chromium's WebGL, which is far faster than Skia's CPU backend. */
export async function runWithGpuRenderer<Result>(
  callback: (renderStyles: RenderStyles) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await openSkiaPage(
      browser,
      path.join(__dirname, "rendererPage.ts"),
    );
    return await callback(async (source, styles) => {
      const loadedStyles = await Promise.all(styles.map(loadAtlas));
      const outputs = await page.evaluate(
        (request) => window.renderSerializedStyles(request),
        {
          source: serializeBitmap(source),
          styles: loadedStyles.map((style) => ({
            ...style,
            atlas: serializeBitmap(style.atlas),
          })),
        },
      );
      return outputs.map((base64) => ({
        ...source,
        pixels: Buffer.from(base64, "base64"),
      }));
    });
  } finally {
    await browser.close();
  }
}
