import type { ReactNode } from "react";
import type { DerivedValue, SharedValue } from "react-native-reanimated";

import type { AspectRatio } from "../imaging/aspectRatio";
import type { Orientation, OrientedImage } from "../imaging/orientation";
import type { FileUri } from "../storage/fileStore";

/** The format of every frame and photo that a session delivers. */
export const SENSOR_ASPECT_RATIO: AspectRatio = "3:4";

export type CameraPosition = "back" | "front";

export type FlashMode = "off" | "on";

/** Both coordinates run from 0 to 1, starting at the top left. */
export interface NormalizedPoint {
  x: number;
  y: number;
}

/**
 * A unit vector toward the ground, in the axes of the portrait screen: `x` to its
 * right edge, `y` to its top edge and `z` out of it, toward the user.
 *
 * - Upright: `y` is -1.
 * - Turned a quarter turn clockwise (the orientation "left"): `x` is 1.
 * - The back camera pointing straight down: `z` is -1.
 */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** "cancel" replaces "up" when the system ends a press, as on leaving the app. */
export type CaptureKeyPhase = "down" | "up" | "cancel";

/**
 * - "inUse": another app or a call has the camera.
 * - "multitasking": the app shares an iPad's screen with another.
 * - "overheated": iOS has shut the camera down under system pressure.
 */
export type InterruptionReason =
  "inUse" | "multitasking" | "overheated" | "unknown";

export interface CameraPermission {
  isGranted: boolean;
  canRequest: boolean;
  requestPermission(): Promise<unknown>;
}

export interface CameraSessionOptions {
  position: CameraPosition;
  isActive: boolean;
  /** Photos are saved upright for this result of `useDeviceOrientation`. */
  deviceOrientation: Orientation;
  /** Magnification relative to the main lens. */
  zoom: SharedValue<number>;
  /** A request only. Null leaves the frame rate to the camera. */
  maximumFrameRate: number | null;
  /** A worklet, called on the UI thread. `frame` is valid only during the call. */
  onFrame: (frame: OrientedImage) => void;
  /** Called when a frame cannot be imported or `onFrame` throws. */
  onFrameError: (message: string) => void;
  onError: (error: Error) => void;
  /** Replaces the `onFrame` stream with `CameraSession.plainPreview`. */
  usesPlainPreview: boolean;
}

export interface CameraSession {
  /**
   * False while the session is starting, reconfiguring, inactive or interrupted.
   * A running session keeps the screen awake and enables low-light boost.
   */
  isRunning: boolean;
  /** Null unless the system has suspended the session, which resumes by itself. */
  interruptionReason: InterruptionReason | null;
  hasFlash: boolean;
  /** Whether there is both a front and a back camera. */
  canFlip: boolean;
  minimumZoom: number;
  maximumZoom: number;
  /**
   * The `zoom` that selects each lens, ascending and including 1, such as
   * [0.5, 1, 3]. Android does not report a telephoto lens, though it zooms into one.
   */
  lensZoomFactors: number[];
  /** The system's unstyled preview view, if `usesPlainPreview` is set. */
  plainPreview: ReactNode;
  /** Resolves to the URI of a temporary JPEG file that the caller owns. */
  capturePhoto(flashMode: FlashMode): Promise<FileUri>;
  focusAt(sensorPoint: NormalizedPoint): Promise<void>;
}

export interface Camera {
  usePermission: () => CameraPermission;
  /** The orientation in which the scene appears in the portrait viewfinder. */
  useDeviceOrientation: () => Orientation;
  /**
   * The sensor runs while the calling component is mounted. The value is null
   * before the first reading, and on a phone without the sensor.
   */
  useGravity: () => DerivedValue<Gravity | null>;
  useSession: (options: CameraSessionOptions) => CameraSession;
  /**
   * Reports the volume keys and a dedicated camera key, which lose their system
   * function until the returned unsubscribe function is called. iOS reports them
   * from version 17.2, and only while a session runs.
   */
  addCaptureKeyListener: (
    listener: (phase: CaptureKeyPhase) => void,
  ) => () => void;
}
