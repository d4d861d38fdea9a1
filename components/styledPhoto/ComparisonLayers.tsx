import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";

import type { Size } from "../../lib/imaging/size";
import { DARK_COLORS } from "../../lib/theme";
import { Pill } from "../ui/Pill";

export interface ComparisonLayersProps {
  size: Size;
  /** Each layer fills `size`. */
  before: ReactNode;
  after: ReactNode;
  /** False shows `after` alone and does not mount `before`. */
  isComparing: boolean;
  showsLabels?: boolean;
  /** The fraction of the width that shows `before`. */
  position: DerivedValue<number>;
}

export function ComparisonLayers({
  size,
  before,
  after,
  isComparing,
  showsLabels = true,
  position,
}: ComparisonLayersProps): ReactNode {
  const { t } = useTranslation();
  const { width } = size;
  // Opposite translations of the clip and its content move the edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - position.get()) * width }],
  }));

  return (
    // A photo is never mirrored, so `before` is on the left in every language.
    <View style={[styles.card, size, { direction: "ltr" }]}>
      {after}
      {isComparing && (
        <>
          {showsLabels && (
            <Pill
              label={t("comparison.after")}
              isSmall
              style={styles.afterLabel}
            />
          )}
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}
          >
            <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
              {before}
              {showsLabels && (
                <Pill
                  label={t("comparison.before")}
                  isSmall
                  style={styles.beforeLabel}
                />
              )}
            </Animated.View>
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    backgroundColor: DARK_COLORS.card,
    pointerEvents: "none",
  },
  clip: { overflow: "hidden" },
  beforeLabel: { position: "absolute", top: 10, left: 10 },
  afterLabel: { position: "absolute", top: 10, right: 10 },
});
