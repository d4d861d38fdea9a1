import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS } from "../../lib/theme";
import { useColors } from "./appearance";
import { AppText } from "./AppText";
import { useSheetMotion } from "./useSheetMotion";

/** Extends the panel below the screen, to cover the overshoot of its spring. */
const OVERSHOOT_HEIGHT = 16;
/** In points. Layout rounds each height to whole pixels. */
const HEIGHT_TOLERANCE = 1;

export interface SheetProps {
  title: string;
  visible: boolean;
  /** False leaves the screen undimmed, for options whose effect shows there. */
  dimsBackdrop?: boolean;
  /** Opens scrolled to the row at `index`, given `count` rows of equal height. */
  initialRow?: { index: number; count: number };
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and the panel of a `Sheet`. It mounts each time the sheet opens. */
export function SheetPanel({
  title,
  visible,
  dimsBackdrop = true,
  initialRow,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const motion = useSheetMotion(visible, onClose);
  const scrollViewRef = useRef<ScrollView>(null);
  const [centeredRow] = useState(initialRow);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > HEIGHT_TOLERANCE;

  useEffect(() => {
    if (centeredRow === undefined || !isScrollable) return;
    const centerY =
      (contentHeight * (centeredRow.index + 0.5)) / centeredRow.count;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, centerY - viewportHeight / 2),
      animated: false,
    });
  }, [centeredRow, contentHeight, isScrollable, viewportHeight]);

  return (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          dimsBackdrop && { backgroundColor: colors.scrim },
          motion.backdropStyle,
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
        style={[
          styles.panel,
          { backgroundColor: colors.card },
          motion.panelStyle,
        ]}
        onLayout={motion.handlePanelLayout}
      >
        <GestureDetector
          gesture={motion.createDragGesture().withTestId("sheet-header")}
        >
          <View collapsable={false} style={styles.header}>
            <View
              style={[
                styles.dragHandle,
                { backgroundColor: colors.secondaryText },
              ]}
            />
            <AppText role="heading" variant="barTitle" isCentered>
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) =>
            setViewportHeight(nativeEvent.layout.height)
          }
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <GestureDetector
            gesture={motion.createDragGesture().enabled(!isScrollable)}
          >
            <View
              collapsable={false}
              style={[styles.content, { paddingBottom: insets.bottom + 16 }]}
            >
              {children}
            </View>
          </GestureDetector>
        </ScrollView>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: "87%",
    marginBottom: -OVERSHOOT_HEIGHT,
    paddingBottom: OVERSHOOT_HEIGHT,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { gap: 12, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
  dragHandle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    opacity: 0.45,
  },
  content: { gap: 10, paddingHorizontal: 20 },
});
