import { getNoticeKinds, launchAndRecover } from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { flushPromises, phone } from "../../../test/testPhone";
import type { ShutterCamera } from "../shutterController";
import { advanceClock, launchShutter } from "./shutterDriver";

/** Holds the shutter until the burst has three frames. */
async function startBurst(camera?: Partial<ShutterCamera>) {
  const driver = await launchShutter(camera);
  driver.shutter.startPress();
  driver.shutter.startBurst();
  await advanceClock(500);
  return driver;
}

it("is bursting from its first frame until the release", async () => {
  const { shutter, getStatus } = await startBurst();
  expect(getStatus()).toBe("bursting");
  shutter.endPress();
  await flushPromises();
  expect(getStatus()).toBe("idle");
});

it("fires the flash for its first frame only", async () => {
  await startBurst({ flashMode: "on" });
  expect(phone.camera.capturePhoto.mock.calls.flat()).toEqual([
    "on",
    "off",
    "off",
  ]);
});

it("saves a single photo if the press ends before a second frame", async () => {
  const { shutter } = await launchShutter();
  shutter.startBurst();
  await advanceClock(100);
  shutter.endPress();
  await flushPromises();
  expect(phone.getStoredPhotos()).toMatchObject([{ burstId: null }]);
});

it("ends when the camera stops, with its frames saved and counted once", async () => {
  const { shutter } = await startBurst();
  shutter.setCamera(null);
  await advanceClock(2000);
  expect(phone.getStoredPhotos()).toHaveLength(3);
  expect(phone.getStoredUsage().captures).toBe(1);
});

it.each([false, true])(
  "keeps its frames through a kill while usesPlainPreview is %s",
  async (usesPlainPreview) => {
    await startBurst({ usesPlainPreview });
    await launchAndRecover();
    expect(phone.getStoredPhotos()).toHaveLength(3);
    expect(phone.getStoredUsage().captures).toBe(1);
  },
);

describe("a failed fourth frame", () => {
  async function failFourthFrame() {
    expectLoggedError("Failed to capture a photo");
    const { core } = await startBurst();
    phone.camera.capturePhoto.mockRejectedValueOnce(new Error("Closed"));
    await advanceClock(2000);
    return core;
  }

  it("ends the burst with the earlier frames saved", async () => {
    await failFourthFrame();
    expect(phone.getStoredPhotos()).toHaveLength(3);
  });

  it("shows a notice", async () => {
    expect(getNoticeKinds(await failFourthFrame())).toContain("burstFailed");
  });
});
