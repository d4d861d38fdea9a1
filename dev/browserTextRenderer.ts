import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

import type { TextRenderer } from "../lib/imaging/textRenderer";
import { FONT_FAMILY } from "../lib/theme";
import { createCanvasContext } from "./browserImages";

const MAXIMUM_WIDTH = 2048;
const LINE_HEIGHT_PER_FONT_SIZE = 1.5;

/** CanvasKit has no system fonts, so the browser's 2D canvas shapes the text. */
export const browserTextRenderer: TextRenderer = {
  async renderText(text, { fontSize, language, direction }) {
    const height = Math.ceil(fontSize * LINE_HEIGHT_PER_FONT_SIZE);
    const context = createCanvasContext({ width: MAXIMUM_WIDTH, height });
    context.canvas.lang = language;
    context.font = `600 ${fontSize}px ${FONT_FAMILY}, sans-serif`;
    context.direction = direction;
    context.textAlign = "left";
    context.textBaseline = "middle";
    context.fillStyle = "white";
    context.fillText(text, 0, height / 2);
    const width = Math.ceil(context.measureText(text).width);
    const { data } = context.getImageData(0, 0, width, height);
    return Skia.Image.MakeImage(
      {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      },
      Skia.Data.fromBytes(new Uint8Array(data)),
      width * 4,
    )!;
  },
};
