// VisionCamera's native objects. Its JavaScript hooks run unchanged on top of them.
import { EventEmitter } from "node:events";
import type {
  CameraSessionConnection,
  CapturePhotoSettings,
  FocusOptions,
  PhotoOutputOptions,
} from "react-native-vision-camera";

export class FakeDevice {
  id: string;
  hasFlash = true;
  minZoom = 1;
  physicalDevices: { type: string }[] = [];
  supportsExposureMetering = true;
  supportsFocusMetering = true;
  supportsLowLightBoost = false;
  zoomLensSwitchFactors: number[] = [];

  constructor(
    public position: "back" | "front",
    overrides: Partial<FakeDevice> = {},
  ) {
    this.id = position;
    Object.assign(this, overrides);
  }

  supportsFPS = (fps: number) => fps >= 15;
  getSupportedResolutions = () => [
    { width: 1920, height: 1080 },
    { width: 4032, height: 3024 },
    { width: 8064, height: 6048 },
  ];
}

export class FakeController {
  minZoom: number;
  maxZoom = 16;
  isUsedByAnotherApp = false;
  isLowLightBoostEnabled = false;
  setZoom = jest.fn(async (_zoom: number) => {});
  focusTo = jest.fn(async (_point: unknown, _options: FocusOptions) => {});
  resetFocus = jest.fn(async () => {});

  constructor(
    public device = new FakeDevice("back"),
    private session?: FakeSession,
  ) {
    this.minZoom = device.minZoom;
  }

  async configure({ enableLowLightBoost }: { enableLowLightBoost: boolean }) {
    if (!this.device.supportsLowLightBoost) throw new Error("Not supported");
    if (!this.session?.isRunning) throw new Error("Camera is not active");
    this.isLowLightBoostEnabled = enableLowLightBoost;
  }

  dispose() {}
}

class FakeSession extends EventEmitter {
  isRunning = false;
  /** The connection and the controller of the latest `configure` call. */
  connection!: CameraSessionConnection;
  controller!: FakeController;
  private pendingConfigurations: (() => void)[] = [];

  addOnStartedListener = this.createSubscriber("started");
  addOnStoppedListener = this.createSubscriber("stopped");
  addOnErrorListener = this.createSubscriber("error");
  addOnInterruptionStartedListener = this.createSubscriber("interrupted");
  addOnInterruptionEndedListener = this.createSubscriber("interruptionEnded");

  /** Stays pending until `finishConfigurations` is called. */
  async configure([connection]: CameraSessionConnection[]) {
    if (connection === undefined) return [];
    const device = connection.input as unknown as FakeDevice;
    const controller = new FakeController(device, this);
    this.connection = connection;
    this.controller = controller;
    await new Promise<void>((resolve) =>
      this.pendingConfigurations.push(resolve),
    );
    return [controller];
  }

  finishConfigurations() {
    this.pendingConfigurations.splice(0).forEach((resolve) => resolve());
  }

  async start() {
    this.isRunning = true;
    this.emit("started");
  }

  async stop() {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.controller.isLowLightBoostEnabled = false;
    this.emit("stopped");
  }

  private createSubscriber(eventName: string) {
    return (listener: () => void) => {
      this.on(eventName, listener);
      return { remove: () => this.off(eventName, listener) };
    };
  }
}

class FakePhotoOutput {
  outputOrientation = "up";
  captureSettings: CapturePhotoSettings[] = [];

  constructor(public options: PhotoOutputOptions) {}

  async capturePhotoToFile(settings: CapturePhotoSettings) {
    this.captureSettings.push(settings);
    return { filePath: "/cache/photo.jpg" };
  }
}

/** VisionCamera's `CameraFactory`. */
class FakeNativeCamera {
  cameraPermissionStatus = "authorized";
  orientation: string | undefined;
  devices: FakeDevice[] = [];
  /** The most recently created of each. */
  session!: FakeSession;
  photoOutput!: FakePhotoOutput;

  createCameraSession = async () => (this.session = new FakeSession());
  createNormalizedMeteringPoint = (x: number, y: number) => ({ x, y });
  createPreviewOutput = () => "previewOutput";
  createPhotoOutput = (options: PhotoOutputOptions) =>
    (this.photoOutput = new FakePhotoOutput(options));
  createOrientationManager = () => ({
    currentOrientation: this.orientation,
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  });

  async createDeviceFactory() {
    const listDevices = () => this.devices;
    return {
      get cameraDevices() {
        return listDevices();
      },
      getDefaultCamera: (position: string) =>
        listDevices().find((device) => device.position === position),
      addOnCameraDevicesChangedListener: () => ({ remove() {} }),
    };
  }
}

export const nativeCamera = new FakeNativeCamera();

/** Replaces react-native-nitro-modules. */
export const nitroModules = {
  NitroModules: { createHybridObject: () => nativeCamera },
  getHostComponent: (name: string) => name,
};
