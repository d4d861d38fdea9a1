import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getLevelReading, type LevelReading } from "../../lib/camera/level";
import { FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";

const LINE_WIDTH = 2;
const HORIZON_LENGTH = 110;
const TICK_LENGTH = 20;
const CROSSHAIR_SIZE = 26;
const POINTS_PER_DEGREE = 5;
const { cameraAccent, white } = FIXED_COLORS;

interface ReadingProps {
  reading: SharedValue<LevelReading | null>;
}

function playHaptic(): void {
  void selectionAsync();
}

function useLevelReading(): ReadingProps["reading"] {
  const gravity = useAppCore().services.camera.useGravity();
  const reading = useSharedValue<LevelReading | null>(null);
  useAnimatedReaction(
    () => gravity.get(),
    (vector) => {
      const previous = reading.get();
      const current = vector && getLevelReading(vector, previous);
      reading.set(current);
      if (current?.isLevel && previous?.isLevel === false)
        scheduleOnRN(playHaptic);
    },
  );
  return reading;
}

function Line({
  reading,
  width = LINE_WIDTH,
  height = LINE_WIDTH,
}: ReadingProps & { width?: number; height?: number }): ReactNode {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: reading.get()?.isLevel ? cameraAccent : white,
  }));
  return <Animated.View style={[styles.line, { width, height }, colorStyle]} />;
}

/** A line that follows the horizon, between two ticks that it joins when level. */
function Horizon({ reading }: ReadingProps): ReactNode {
  const ticksStyle = useAnimatedStyle(() => {
    const value = reading.get();
    const degrees = value?.kind === "horizon" ? -value.targetDegrees : 0;
    return {
      opacity: value?.kind === "horizon" ? 1 : 0,
      transform: [{ rotate: `${degrees}deg` }],
    };
  });
  const lineStyle = useAnimatedStyle(() => {
    const value = reading.get();
    const isTilted = value?.kind === "horizon" && !value.isLevel;
    const degrees = isTilted ? value.targetDegrees - value.rollDegrees : 0;
    return { transform: [{ rotate: `${degrees}deg` }] };
  });
  return (
    <Animated.View style={[styles.horizon, ticksStyle]}>
      <Line reading={reading} width={TICK_LENGTH} />
      <Animated.View testID="horizon" style={lineStyle}>
        <Line reading={reading} width={HORIZON_LENGTH} />
      </Animated.View>
      <Line reading={reading} width={TICK_LENGTH} />
    </Animated.View>
  );
}

function Crosshair({ reading }: ReadingProps): ReactNode {
  return (
    <View style={styles.centered}>
      <Line reading={reading} width={CROSSHAIR_SIZE} />
      <View style={styles.centered}>
        <Line reading={reading} height={CROSSHAIR_SIZE} />
      </View>
    </View>
  );
}

/** A fixed crosshair and one displaced by `offsetDegrees`, which coincide when level. */
function Crosshairs({ reading }: ReadingProps): ReactNode {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: reading.get()?.kind === "overhead" ? 1 : 0,
  }));
  const offsetStyle = useAnimatedStyle(() => {
    const value = reading.get();
    const isTilted = value?.kind === "overhead" && !value.isLevel;
    const { x, y } = isTilted ? value.offsetDegrees : { x: 0, y: 0 };
    return {
      transform: [
        { translateX: x * POINTS_PER_DEGREE },
        { translateY: y * POINTS_PER_DEGREE },
      ],
    };
  });
  return (
    <Animated.View style={[styles.centered, visibilityStyle]}>
      <Crosshair reading={reading} />
      <Animated.View style={[styles.centered, offsetStyle]}>
        <Crosshair reading={reading} />
      </Animated.View>
    </Animated.View>
  );
}

/** Runs the gravity sensor while mounted. Its parent centers it. */
export function LevelIndicator(): ReactNode {
  const reading = useLevelReading();
  return (
    <>
      <Horizon reading={reading} />
      <Crosshairs reading={reading} />
    </>
  );
}

const styles = StyleSheet.create({
  horizon: { position: "absolute", flexDirection: "row" },
  centered: {
    position: "absolute",
    width: CROSSHAIR_SIZE,
    height: CROSSHAIR_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  line: { boxShadow: `0 0 2px ${FIXED_COLORS.scrim}` },
});
