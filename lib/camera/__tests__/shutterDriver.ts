import { phone } from "../../../test/testPhone";
import { getShutterStatus, type ShutterCamera } from "../shutterController";

export const THUMBNAIL_URI = "data:image/jpeg;base64,";

/** Launches the app without its screens and connects the shutter to the fake camera. */
export async function launchShutter(camera: Partial<ShutterCamera> = {}) {
  const core = await phone.launchCore();
  const shutter = core.shutterController;
  shutter.setCamera({
    capturePhoto: phone.camera.capturePhoto,
    readThumbnail: async () => THUMBNAIL_URI,
    flashMode: "off",
    timerSeconds: 0,
    usesPlainPreview: false,
    ...camera,
  });
  return {
    core,
    shutter,
    getStatus: () => getShutterStatus(shutter.state.getState()),
  };
}

export function advanceClock(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
