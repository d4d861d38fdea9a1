import { fireEvent, type screen } from "@testing-library/react-native";

/** Reports a touch at (100, 200) in the `DoubleTapGuard` nearest to `element`. */
export function startTouch(element: typeof screen.root) {
  fireEvent(element, "startShouldSetResponderCapture", {
    currentTarget: { getBoundingClientRect: () => ({ x: 10, y: 20 }) },
    nativeEvent: { pageX: 110, pageY: 220 },
  });
}
