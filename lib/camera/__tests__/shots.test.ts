import { expectLoggedError } from "../../../test/loggedErrors";
import { flushPromises, phone } from "../../../test/testPhone";
import { launchShutter, THUMBNAIL_URI } from "./shutterDriver";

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
