import type { ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";

import type { Orientation, OrientedImage } from "../imaging/orientation";
import type { FileUri } from "../storage/fileStore";

export type CameraPosition = "back" | "front";

export type FlashMode = "off" | "on";

/** Both coordinates run from 0 to 1, starting at the top left. */
export interface NormalizedPoint {
  x: number;
  y: number;
}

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
  /** False while the session is starting, inactive or interrupted. */
  isRunning: boolean;
  hasFlash: boolean;
  /** Whether there is both a front and a back camera. */
  canFlip: boolean;
  minimumZoom: number;
  maximumZoom: number;
  /** The system's unstyled preview view, if `usesPlainPreview` is set. */
  plainPreview: ReactNode;
  /** Resolves to the URI of a temporary JPEG file that the caller owns. */
  capturePhoto(flashMode: FlashMode): Promise<FileUri>;
  focusAt(sensorPoint: NormalizedPoint): Promise<void>;
}

/** Every member is a React hook. */
export interface Camera {
  usePermission: () => CameraPermission;
  /** The orientation in which the scene appears in the portrait viewfinder. */
  useDeviceOrientation: () => Orientation;
  useSession: (options: CameraSessionOptions) => CameraSession;
}
