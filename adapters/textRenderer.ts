import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkImage,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia";

import { runWithDisposal } from "../lib/imaging/disposal";
import { createCpuSurface } from "../lib/imaging/skiaFactories";
import type { TextFormat, TextRenderer } from "../lib/imaging/textRenderer";
import type { AssetReader } from "../lib/storage/assetReader";
import { FONT_FAMILY } from "../lib/theme";

/** Wider than any label, so that no line wraps. */
const LAYOUT_WIDTH = 10_000;

/** Skia's font manager on Android lists the system's fonts but not the app's. */
async function loadFontProvider(
  assetReader: AssetReader,
): Promise<SkTypefaceFontProvider> {
  const bytes = await assetReader.readAssetBytes(Inter_600SemiBold);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(bytes),
  );
  if (typeface === null)
    throw new Error(`Skia cannot decode a font of ${bytes.length} bytes`);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONT_FAMILY);
  return fontProvider;
}

function renderParagraph(
  text: string,
  { fontSize, language, direction }: TextFormat,
  fontProvider: SkTypefaceFontProvider,
): SkImage {
  // The native builder falls back to the system's fonts for missing glyphs.
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TextAlign.Left,
      textDirection:
        direction === "rtl" ? TextDirection.RTL : TextDirection.LTR,
    },
    fontProvider,
  )
    .pushStyle({
      color: Skia.Color("white"),
      fontFamilies: [FONT_FAMILY],
      fontSize,
      fontStyle: { weight: FontWeight.SemiBold },
      locale: language,
    })
    .addText(text);
  return runWithDisposal((deferDisposal) => {
    const paragraph = deferDisposal(builder.build());
    paragraph.layout(LAYOUT_WIDTH);
    const surface = deferDisposal(
      createCpuSurface({
        width: Math.ceil(paragraph.getLongestLine()),
        height: Math.ceil(paragraph.getHeight()),
      }),
    );
    paragraph.paint(surface.getCanvas(), 0, 0);
    return surface.makeImageSnapshot();
  });
}

export function createTextRenderer(assetReader: AssetReader): TextRenderer {
  let fontProvider: SkTypefaceFontProvider | undefined;
  return {
    async renderText(text, format) {
      fontProvider ??= await loadFontProvider(assetReader);
      return renderParagraph(text, format, fontProvider);
    },
  };
}
