import { saveCapture } from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { flushPromises, phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import { getLatestPhotoId } from "../latestPhoto";
import { advanceClock, launchShutter, THUMBNAIL_URI } from "./shutterDriver";

async function takePhotoAndListStatuses() {
  const { core, shutter } = await launchShutter();
  const statuses = new Set<string>();
  core.shotStore.state.subscribe(([shot]) => statuses.add(shot.status));
  shutter.takePhoto();
  await flushPromises();
  return [...statuses];
}

it("is saving between its capture and its photo", async () => {
  expect(await takePhotoAndListStatuses()).toEqual([
    "capturing",
    "saving",
    "ended",
  ]);
});

it("is never saving if it goes to the Paywall", async () => {
  phone.seedUsage({ captures: 10 });
  expect(await takePhotoAndListStatuses()).toEqual(["capturing", "ended"]);
});

it("is saving, with its thumbnail, before the frame reaches storage", async () => {
  const { core, shutter } = await launchShutter();
  jest
    .spyOn(core.services.fileStore, "moveFile")
    .mockReturnValue(new Promise(() => {}));
  shutter.takePhoto();
  await flushPromises();
  expect(core.shotStore.state.getState()).toMatchObject([
    { status: "saving", thumbnailUri: THUMBNAIL_URI },
  ]);
});

it("is removed by the next shot once it has ended", async () => {
  const { core, shutter } = await launchShutter();
  shutter.takePhoto();
  await flushPromises();
  shutter.takePhoto();
  await flushPromises();
  expect(core.shotStore.state.getState()).toHaveLength(1);
});

it("is saved although its thumbnail cannot be read", async () => {
  expectLoggedError("readThumbnail failed");
  const { shutter } = await launchShutter({
    readThumbnail: () => Promise.reject(new Error("GPU context lost")),
  });
  shutter.takePhoto();
  await flushPromises();
  expect(phone.getStoredPhotos()).toHaveLength(1);
});

describe("the latest photo", () => {
  function readLatestPhotoId({ exportQueue, photoStore, shotStore }: AppCore) {
    return getLatestPhotoId(
      shotStore.state.getState(),
      exportQueue.jobs.getState(),
      photoStore.state.getState().photos.at(0),
    );
  }

  it("is a shot from the start of its capture", async () => {
    phone.seedPhotos(1);
    phone.camera.captureDurationMs = 1000;
    const { core, shutter } = await launchShutter();
    shutter.takePhoto();
    await flushPromises();
    const photoId = readLatestPhotoId(core);
    await advanceClock(1000);
    expect(photoId).toBe(phone.getStoredPhotos()[1].id);
  });

  it("is an import that is still being exported", async () => {
    phone.seedPhotos(1);
    const { core } = await launchShutter();
    core.services.exportRunner.runExport = () => new Promise(() => {});
    await saveCapture(core, { id: "exporting", source: "import" });
    expect(readLatestPhotoId(core)).toBe("exporting");
  });

  it("is a capture that failed to save if there is no other photo", async () => {
    const { core } = await launchShutter();
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    await saveCapture(core, { id: "failed" });
    expect(readLatestPhotoId(core)).toBe("failed");
  });

  it("is not a shot that went to the Paywall", async () => {
    phone.seedUsage({ captures: 9 });
    const { core, shutter } = await launchShutter();
    shutter.takePhoto();
    shutter.takePhoto();
    await flushPromises();
    expect(readLatestPhotoId(core)).toBe(phone.getStoredPhotos()[0].id);
  });
});
