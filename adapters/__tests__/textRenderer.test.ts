import type { SkImage } from "@shopify/react-native-skia";
import { readFileSync } from "node:fs";

import { createTextRenderer } from "../textRenderer";

const FONT_PATH =
  require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

const textRenderer = createTextRenderer({
  readAssetBytes: async () => new Uint8Array(readFileSync(FONT_PATH)),
});

/** Returns the mean alpha, from 0 to 1. */
function getCoverage(image: SkImage) {
  const alphas = (image.readPixels() as Uint8Array).filter(
    (_value, index) => index % 4 === 3,
  );
  return alphas.reduce((sum, alpha) => sum + alpha, 0) / alphas.length / 255;
}

describe("textRenderer", () => {
  it.each(["ltr", "rtl"] as const)(
    "draws %s text inside a transparent image of its size",
    async (direction) => {
      const image = await textRenderer.renderText("После", {
        fontSize: 40,
        language: "ru",
        direction,
      });
      expect(getCoverage(image)).toBeGreaterThan(0.15);
      expect(getCoverage(image)).toBeLessThan(0.4);
    },
  );

  it("keeps a long text on one line", async () => {
    const image = await textRenderer.renderText("Before and after ".repeat(5), {
      fontSize: 40,
      language: "en",
      direction: "ltr",
    });
    expect(image.height()).toBeLessThan(60);
  });
});
