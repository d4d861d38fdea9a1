import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";

import { FONT_FAMILY } from "../lib/theme";

const FONT_ASSETS = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** Registers the fonts that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_ASSETS).map(async ([weight, assetId]) => {
      const fontFace = new FontFace(
        FONT_FAMILY,
        `url("${Asset.fromModule(assetId).uri}")`,
        { weight },
      );
      document.fonts.add(await fontFace.load());
    }),
  );
}
