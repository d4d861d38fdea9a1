import type { CameraProps } from "react-native-vision-camera";

export function createDevice(position: "back" | "front") {
  return {
    position,
    hasFlash: position === "back",
    supportsFocusMetering: position === "back",
    physicalDevices: [] as { type: string }[],
    zoomLensSwitchFactors: [] as number[],
    supportsFPS: (fps: number) => fps >= 15,
    getSupportedResolutions: () => [
      { width: 1920, height: 1080 },
      { width: 4032, height: 3024 },
      { width: 8064, height: 6048 },
    ],
  };
}

export function createController(device = createDevice("back")) {
  return {
    device,
    minZoom: 1,
    maxZoom: 16,
    setZoom: jest.fn(async (_zoom: number) => {}),
    focusTo: jest.fn(async () => {}),
  };
}

export const photoOutput = {
  outputOrientation: "up",
  capturePhotoToFile: jest.fn(async () => ({ filePath: "/cache/photo.jpg" })),
};

/** The exports of react-native-vision-camera that camera.tsx uses. */
export const visionCamera = {
  CommonDynamicRanges: { ANY_SDR: "sdr" },
  CommonResolutions: { UHD_4_3: { width: 3024, height: 4032 } },
  NativePreviewView: "NativePreviewView",
  VisionCamera: {
    createNormalizedMeteringPoint: (x: number, y: number) => ({ x, y }),
  },
  useCamera: jest.fn<unknown, [CameraProps]>(),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  useOrientation: jest.fn(),
  usePhotoOutput: jest.fn(
    (_options: { targetResolution: unknown }) => photoOutput,
  ),
  usePreviewOutput: () => "previewOutput",
};
