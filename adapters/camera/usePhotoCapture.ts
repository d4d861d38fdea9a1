import { useEffect, useMemo, useRef } from "react";
import { Platform } from "react-native";
import {
  CommonResolutions,
  usePhotoOutput,
  type CameraDevice,
  type CameraPhotoOutput,
} from "react-native-vision-camera";

import type { CameraSession, FlashMode } from "../../lib/camera/camera";
import { selectPhotoSize } from "../../lib/camera/selectPhotoSize";
import type { Orientation } from "../../lib/imaging/orientation";
import type { FileUri } from "../../lib/storage/fileStore";
import { convertDeviceOrientation } from "./convertOrientation";

const CAPTURE_JPEG_QUALITY = 0.95;

interface PhotoCapture extends Pick<CameraSession, "capturePhoto"> {
  photoOutput: CameraPhotoOutput;
}

export function usePhotoCapture(
  device: CameraDevice | undefined,
  deviceOrientation: Orientation,
  isRunning: boolean,
): PhotoCapture {
  const photoSize = useMemo(
    () => selectPhotoSize(device?.getSupportedResolutions("photo") ?? []),
    [device],
  );
  const photoOutput = usePhotoOutput({
    targetResolution: photoSize ?? CommonResolutions.UHD_4_3,
    containerFormat: "jpeg",
    quality: CAPTURE_JPEG_QUALITY,
    qualityPrioritization: "balanced",
  });

  useEffect(() => {
    Object.assign(photoOutput, {
      outputOrientation: convertDeviceOrientation(deviceOrientation),
    });
  }, [deviceOrientation, photoOutput]);

  // A burst or a queued shot calls the `capturePhoto` of an earlier render.
  const isRunningRef = useRef(false);
  useEffect(() => {
    isRunningRef.current = isRunning;
    return () => {
      isRunningRef.current = false;
    };
  }, [isRunning]);

  async function capturePhoto(flashMode: FlashMode): Promise<FileUri> {
    // Without an active connection, iOS raises an exception that ends the process.
    if (!isRunningRef.current) {
      throw new Error("capturePhoto was called while isRunning is false");
    }
    const { filePath } = await photoOutput.capturePhotoToFile(
      // Android would play the sound in silent mode too. VisionCamera still plays
      // it in regions where the law requires it.
      { flashMode, enableShutterSound: Platform.OS === "ios" },
      {},
    );
    return `file://${filePath}`;
  }

  return { photoOutput, capturePhoto };
}
