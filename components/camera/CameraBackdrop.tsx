import { Fill, LinearGradient } from "@shopify/react-native-skia";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { FIXED_COLORS } from "../../lib/theme";
import { LiveImage } from "./LiveImage";
import type { Viewfinder } from "./useViewfinder";

/** The image is blurred, so a small canvas scaled by this looks the same. */
const UPSCALE_FACTOR = 4;
const { lightScrim, scrim, strongScrim } = FIXED_COLORS;

/**
 * Continues the styled frame behind the controls. The scrims are drawn in the
 * small canvas, so the screen composites only one full-size layer.
 */
export const CameraBackdrop = memo(function CameraBackdrop({
  image,
}: {
  image: Viewfinder["backdrop"];
}): ReactNode {
  const screenSize = useSafeAreaFrame();
  const width = Math.ceil(screenSize.width / UPSCALE_FACTOR) + 1;
  const height = Math.ceil(screenSize.height / UPSCALE_FACTOR) + 1;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.scaled}>
        <LiveImage image={image} width={width} height={height}>
          <Fill color={lightScrim} />
          <Fill>
            <LinearGradient
              start={{ x: 0, y: 0 }}
              end={{ x: 0, y: height }}
              colors={[scrim, scrim, strongScrim]}
              positions={[0, 0.7, 1]}
            />
          </Fill>
        </LiveImage>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center" },
  scaled: { transform: [{ scale: UPSCALE_FACTOR }] },
});
