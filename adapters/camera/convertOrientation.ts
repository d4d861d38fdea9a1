import { Platform } from "react-native";
import type { Frame } from "react-native-vision-camera";

import type { Orientation } from "../../lib/imaging/orientation";

// A worklet that read `Platform.OS` would copy all of `Platform`.
const IS_IOS = Platform.OS === "ios";
const MIRRORED_ORIENTATIONS = {
  up: "up",
  left: "right",
  down: "down",
  right: "left",
} as const;

/**
 * Converts a device orientation from or to VisionCamera's. A phone turned
 * clockwise is "left" to the app and on Android, but "right" on iOS.
 */
export function convertDeviceOrientation(
  orientation: Orientation,
): Orientation {
  return IS_IOS ? MIRRORED_ORIENTATIONS[orientation] : orientation;
}

/**
 * The app and Android mirror a frame after rotating it. On iOS the orientation
 * applies to the frame once it is mirrored, which reverses a quarter turn.
 */
export function convertFrameOrientation({
  orientation,
  isMirrored,
}: Frame): Orientation {
  "worklet";
  return IS_IOS && isMirrored
    ? MIRRORED_ORIENTATIONS[orientation]
    : orientation;
}
