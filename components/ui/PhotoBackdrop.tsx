import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CROSS_FADE_MS } from "../../lib/theme";

/** The image is decoded and blurred at the screen's size divided by this. */
const UPSCALE_FACTOR = 4;
const BLUR_RADIUS = 24;
/** The highest at which `secondaryText` has 4.5:1 contrast over a white photo. */
const IMAGE_OPACITY = 0.26;

/** A dim, blurred copy of the photo at `uri`. Make it the first child of a dark `Screen`. */
export function PhotoBackdrop({ uri }: { uri: string }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Image
        source={uri}
        blurRadius={BLUR_RADIUS}
        enforceEarlyResizing
        cachePolicy="memory"
        transition={CROSS_FADE_MS}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    justifyContent: "center",
    opacity: IMAGE_OPACITY,
    pointerEvents: "none",
  },
  image: {
    width: `${100 / UPSCALE_FACTOR}%`,
    height: `${100 / UPSCALE_FACTOR}%`,
    transform: [{ scale: UPSCALE_FACTOR }],
  },
});
