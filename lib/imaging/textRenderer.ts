import type { SkImage } from "@shopify/react-native-skia";

export interface TextFormat {
  /** In pixels. */
  fontSize: number;
  /** A BCP 47 tag, which selects among the regional forms of Han characters. */
  language: string;
  direction: "ltr" | "rtl";
}

/** Shapes text in the app's semibold font, and in the system's fonts for other scripts. */
export interface TextRenderer {
  /** Resolves to one line of white text on a transparent image, which the caller disposes. */
  renderText(text: string, format: TextFormat): Promise<SkImage>;
}
