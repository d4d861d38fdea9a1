import { useState } from "react";
import { Platform } from "react-native";
import {
  CommonDynamicRanges,
  type CameraDevice,
  type Constraint,
} from "react-native-vision-camera";

const RESTORED_FRAME_RATE = 30;

export function useConstraints(
  device: CameraDevice | undefined,
  maximumFrameRate: number | null,
): Constraint[] {
  const isIos = Platform.OS === "ios";
  const [wasLimited, setWasLimited] = useState(false);
  if (maximumFrameRate !== null && !wasLimited) setWasLimited(true);

  // iOS keeps the last `fps` after its constraint is removed. `fps` is null until
  // `wasLimited`, since a fixed frame rate shortens exposures in low light.
  const fps =
    maximumFrameRate ?? (isIos && wasLimited ? RESTORED_FRAME_RATE : null);

  const constraints: Constraint[] = [];
  if (fps !== null && device?.supportsFPS(fps)) constraints.push({ fps });
  // This makes iOS deliver sRGB, which the LUTs expect, instead of Display P3.
  if (isIos)
    constraints.push({ videoDynamicRange: CommonDynamicRanges.ANY_SDR });
  return constraints;
}
