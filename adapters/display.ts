import { Platform } from "react-native";

/** Android's canvas throws for a bitmap over 100 MiB, at 4 bytes a pixel. */
export const maximumDrawablePixelCount =
  Platform.OS === "android" ? 26_000_000 : Infinity;
