import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CROSS_FADE_MS } from "../../lib/theme";

/** An image file as a layer of a `Comparison`, decoded at the layer's size. */
export function ComparisonImage({ uri }: { uri: string }): ReactNode {
  return (
    <Image
      aria-hidden
      source={uri}
      enforceEarlyResizing
      contentFit="contain"
      cachePolicy="none"
      transition={CROSS_FADE_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
