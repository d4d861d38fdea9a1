import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { RADIUS } from "../../lib/theme";
import { useColors, useLayoutDirection } from "./appearance";
import { AppText } from "./AppText";

const ENTRY_SPRING = { duration: 320, dampingRatio: 1 };
const EXIT_DURATION_MS = 220;

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  visible,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const direction = useLayoutDirection();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const progress = useSharedValue(0);
  // Stays true until the exit animation ends.
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    if (visible) {
      progress.set(withSpring(1, ENTRY_SPRING));
      return undefined;
    }
    progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    const timer = setTimeout(() => setIsMounted(false), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, progress, visible]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  return (
    <Modal
      aria-label={title}
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        style={[styles.container, { direction }]}
        onAccessibilityEscape={onClose}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim },
            backdropStyle,
          ]}
        >
          <Pressable
            role="button"
            aria-label={t("common.close")}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        </Animated.View>
        <Animated.View
          style={[styles.panel, { backgroundColor: colors.card }, panelStyle]}
        >
          <View
            style={[styles.grip, { backgroundColor: colors.strongBorder }]}
          />
          <AppText
            role="heading"
            variant="barTitle"
            isCentered
            style={styles.heading}
          >
            {title}
          </AppText>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + 16 },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  panel: {
    maxHeight: "85%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 12,
    borderRadius: 2,
  },
  heading: {
    flexShrink: 0,
    paddingHorizontal: 24,
    paddingTop: 12,
    paddingBottom: 16,
  },
  content: { gap: 10, paddingHorizontal: 24 },
});
