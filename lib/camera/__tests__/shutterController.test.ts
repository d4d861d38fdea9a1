import { getNoticeKinds } from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { flushPromises, phone } from "../../../test/testPhone";
import { getStyle } from "../../catalog/styles";
import { advanceClock, launchShutter } from "./shutterDriver";

it("is capturing until the camera delivers the photo", async () => {
  phone.camera.captureDurationMs = 1000;
  const { shutter, getStatus } = await launchShutter();
  shutter.takePhoto();
  await advanceClock(999);
  expect(getStatus()).toBe("capturing");
  await advanceClock(1);
  expect(getStatus()).toBe("idle");
});

it("starts a second photo only after the first", async () => {
  phone.camera.captureDurationMs = 1000;
  const { shutter } = await launchShutter();
  shutter.takePhoto();
  shutter.takePhoto();
  await advanceClock(1000);
  expect(phone.getStoredPhotos()).toHaveLength(1);
  await advanceClock(1000);
  expect(phone.getStoredPhotos()).toHaveLength(2);
});

it("saves one photo and holds the other for a double tap at 9 captures", async () => {
  phone.seedUsage({ captures: 9 });
  const { core, shutter } = await launchShutter();
  shutter.takePhoto();
  shutter.takePhoto();
  await flushPromises();
  expect(phone.getStoredPhotos()).toHaveLength(1);
  expect(core.captureSaver.pendingCaptures.getState()).toHaveLength(1);
  expect(phone.getStoredUsage().captures).toBe(10);
});

it("counts on the date of the press if the capture ends after midnight", async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 59));
  phone.camera.captureDurationMs = 1200;
  const { shutter } = await launchShutter();
  shutter.takePhoto();
  await advanceClock(1200);
  expect(phone.getStoredUsage("2027-03-10").captures).toBe(1);
});

it.each([
  ["3:4", null],
  ["1:1", "1:1"],
  ["9:16", "9:16"],
] as const)(
  "saves the format %s with the crop %s",
  async (aspectRatio, expectedCrop) => {
    const { core, shutter } = await launchShutter();
    await core.settingsStore.updateSettings({ aspectRatio });
    shutter.takePhoto();
    await flushPromises();
    expect(phone.getStoredPhotos()[0].aspectRatio).toBe(expectedCrop);
  },
);

describe("a style chosen", () => {
  it("during the press is ignored", async () => {
    const { core, shutter } = await launchShutter();
    shutter.startPress();
    core.sceneSelector.chooseStyle(getStyle("cinema"));
    shutter.endPress();
    shutter.takePhoto();
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
  });

  it("during a slow capture applies to the next photo only", async () => {
    phone.seedProPlan();
    phone.camera.captureDurationMs = 1000;
    const { core, shutter } = await launchShutter();
    shutter.startPress();
    shutter.takePhoto();
    shutter.endPress();
    await advanceClock(500);
    core.sceneSelector.chooseStyle(getStyle("cinema"));
    shutter.takePhoto();
    await advanceClock(1500);
    expect(phone.getStoredPhotos()).toMatchObject([
      { styleId: "clear" },
      { styleId: "cinema" },
    ]);
  });
});

describe("a capture that fails", () => {
  beforeEach(() => expectLoggedError("Failed to capture a photo"));

  async function takeFailingPhoto() {
    phone.camera.capturePhoto.mockRejectedValueOnce(new Error("Closed"));
    const { core, shutter } = await launchShutter();
    shutter.takePhoto();
    await flushPromises();
    return core;
  }

  it("shows a notice", async () => {
    expect(getNoticeKinds(await takeFailingPhoto())).toEqual(["captureFailed"]);
  });

  it("names a full disk as the cause", async () => {
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    expect(getNoticeKinds(await takeFailingPhoto())).toEqual([
      "captureDiskFull",
    ]);
  });

  it("is not counted", async () => {
    await takeFailingPhoto();
    expect(phone.getStoredUsage().captures).toBe(0);
  });

  it("to settle within 10 s has its late file deleted", async () => {
    phone.camera.captureDurationMs = 11_000;
    const { shutter } = await launchShutter();
    shutter.takePhoto();
    await advanceClock(11_000);
    expect(phone.disk.files.size).toBe(0);
  });

  it("to settle releases the shutter after 10 s", async () => {
    phone.camera.capturePhoto.mockReturnValueOnce(new Promise(() => {}));
    const { shutter } = await launchShutter();
    shutter.takePhoto();
    shutter.takePhoto();
    await advanceClock(10_000);
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });
});

describe("in the plain preview, a photo", () => {
  async function launchFacingStreet() {
    phone.predictedSceneId = "street";
    return launchShutter({ usesPlainPreview: true });
  }

  it("gets the scene that is detected in it", async () => {
    const { shutter } = await launchFacingStreet();
    shutter.takePhoto();
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([{ sceneId: "street" }]);
  });

  it("keeps a locked scene", async () => {
    const { core, shutter } = await launchFacingStreet();
    core.sceneSelector.lockScene("pet");
    shutter.takePhoto();
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([{ sceneId: "pet" }]);
  });

  it("keeps a style that the user chose", async () => {
    const { core, shutter } = await launchFacingStreet();
    core.sceneSelector.chooseStyle(getStyle("clear"));
    shutter.takePhoto();
    await flushPromises();
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
  });
});
