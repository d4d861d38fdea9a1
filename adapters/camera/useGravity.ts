import {
  SensorType,
  useAnimatedSensor,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";

import type { Gravity } from "../../lib/camera/camera";

const SAMPLE_INTERVAL_MS = 16;

/**
 * Reanimated reports m/s² in the axes of `Gravity` on both platforms, and a zero
 * vector until the first reading.
 */
export function useGravity(): DerivedValue<Gravity | null> {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, {
    interval: SAMPLE_INTERVAL_MS,
  });
  return useDerivedValue(() => {
    const { x, y, z } = sensor.get();
    const magnitude = Math.hypot(x, y, z);
    if (magnitude === 0) return null;
    return { x: x / magnitude, y: y / magnitude, z: z / magnitude };
  });
}
