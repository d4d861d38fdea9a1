import { useEffect, useState, type ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useLayoutDirection } from "./appearance";
import { SheetPanel, type SheetProps } from "./SheetPanel";
import { DOUBLE_TAP_TIMEOUT_MS } from "./useSinglePress";

/** True for `DOUBLE_TAP_TIMEOUT_MS` after the sheet starts to open or to close. */
function useIsTransitioning(visible: boolean): boolean {
  const [state, setState] = useState({ visible, isTransitioning: visible });
  if (state.visible !== visible) setState({ visible, isTransitioning: true });

  useEffect(() => {
    if (!state.isTransitioning) return undefined;
    const timer = setTimeout(
      () => setState({ ...state, isTransitioning: false }),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [state]);

  return state.isTransitioning;
}

/**
 * A bottom sheet. While it opens or closes, its modal discards every touch, so the
 * second tap of a double tap reaches neither the sheet nor the screen behind it.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { title, visible, onClose } = props;
  const direction = useLayoutDirection();
  const isTransitioning = useIsTransitioning(visible);
  return (
    <Modal
      aria-label={title}
      visible={visible || isTransitioning}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          style={[
            styles.container,
            isTransitioning && styles.containerInert,
            { direction },
          ]}
          onAccessibilityEscape={onClose}
        >
          <SheetPanel {...props} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  containerInert: { pointerEvents: "none" },
});
