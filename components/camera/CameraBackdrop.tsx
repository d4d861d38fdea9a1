import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { FIXED_COLORS } from "../../lib/theme";
import { LiveImage } from "./LiveImage";
import type { Viewfinder } from "./useViewfinder";

/** The image is blurred, so a small canvas scaled by this looks the same. */
const UPSCALE_FACTOR = 4;
const { scrim, strongScrim } = FIXED_COLORS;

/** Continues the styled frame behind the controls. */
export function CameraBackdrop({
  image,
}: {
  image: Viewfinder["backdrop"];
}): ReactNode {
  const { width, height } = useSafeAreaFrame();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.scaled}>
        <LiveImage
          image={image}
          width={Math.ceil(width / UPSCALE_FACTOR) + 1}
          height={Math.ceil(height / UPSCALE_FACTOR) + 1}
        />
      </View>
      <LinearGradient
        colors={[scrim, scrim, strongScrim]}
        locations={[0, 0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center" },
  scaled: { opacity: 0.7, transform: [{ scale: UPSCALE_FACTOR }] },
});
