import { createOpaqueImage } from "../../lib/imaging/skiaFactories";
import type { TextFormat, TextRenderer } from "../../lib/imaging/textRenderer";

/** Renders each character as a white block that is half as wide as it is high. */
export class FakeTextRenderer implements TextRenderer {
  renderedTexts: string[] = [];

  async renderText(text: string, { fontSize }: TextFormat) {
    this.renderedTexts.push(text);
    const width = Math.ceil((text.length * fontSize) / 2);
    return createOpaqueImage(new Uint8Array(width * fontSize * 4).fill(255), {
      width,
      height: fontSize,
    });
  }
}
