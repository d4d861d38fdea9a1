import { createContext, useContext, type ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { UPRIGHT_ROTATION_DEGREES } from "../../lib/camera/uprightRotation";
import type { Orientation } from "../../lib/imaging/orientation";

export const DeviceOrientationContext = createContext<Orientation>("up");

/** Rotates its children to stay upright when the phone turns. */
export function UprightView({ style, ...viewProps }: ViewProps): ReactNode {
  const degrees =
    UPRIGHT_ROTATION_DEGREES[useContext(DeviceOrientationContext)];
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${degrees}deg`) }],
  }));
  return <Animated.View style={[style, rotationStyle]} {...viewProps} />;
}
