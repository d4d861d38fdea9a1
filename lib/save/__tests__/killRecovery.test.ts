import { createCapture } from "../../../test/captureDriver";
import type { FakeDisk } from "../../../test/fakes/disk.fake";
import { FakePhone } from "../../../test/fakes/phone.fake";
import { flushPromises } from "../../../test/testPhone";
import { logger } from "../../logger";

const FULL_DISK_CASES: Record<string, FakeDisk["isFullFor"]> = {
  "with space": null,
  "that refuses every write": () => true,
  "that refuses files": (target) => !target.startsWith("scenetone/"),
  "that refuses records": (target) => target.startsWith("scenetone/"),
};

/** Kills a two-frame save after `mutationCount` mutations, then launches with space. */
async function killAndRecover(
  isFullFor: FakeDisk["isFullFor"],
  mutationCount: number,
) {
  const logError = jest.spyOn(logger, "error").mockImplementation().mockClear();
  const phone = new FakePhone();
  const { camera, disk } = phone;
  const { captureSaver } = await phone.launchCore();
  await flushPromises();
  disk.isFullFor = isFullFor;
  disk.persistsRejectedWrites = true;
  disk.remainingMutationCount = mutationCount;
  const frameUris = Array.from({ length: 2 }, () =>
    disk.createTemporaryFile(camera.photoBytes),
  );
  void captureSaver.saveCapture(createCapture(), frameUris);
  await flushPromises();
  const wasKilled = disk.remainingMutationCount < 0;
  const movedUris = frameUris.filter((uri) => !disk.files.has(uri));

  disk.isFullFor = null;
  disk.deleteTemporaryFiles();
  await phone.launchCore();
  await flushPromises();

  const photos = phone.getStoredPhotos();
  return {
    mutationCount,
    wasKilled,
    movedFrameCount: movedUris.length,
    photoCount: photos.length,
    libraryPhotoCount: photos.filter((photo) => photo.isInLibrary).length,
    captureCount: phone.getStoredUsage().captures,
    missingUris: phone.getMissingUris(),
    unreferencedUris: phone.getUnreferencedUris(),
    jobKeys: phone.getJobKeys(),
    loggedErrors: logError.mock.calls,
  };
}

describe.each(Object.entries(FULL_DISK_CASES))(
  "after a kill at any mutation, a burst on a disk %s",
  (_description, isFullFor) => {
    const runs: Awaited<ReturnType<typeof killAndRecover>>[] = [];

    beforeAll(async () => {
      jest.useFakeTimers();
      jest.spyOn(logger, "info").mockImplementation();
      // The last run is the first whose save ends before the kill.
      do runs.push(await killAndRecover(isFullFor, runs.length + 1));
      while (runs.at(-1)!.wasKilled);
    });

    it("has one photo for each frame that was moved", () => {
      expect(
        runs.filter((run) => run.photoCount !== run.movedFrameCount),
      ).toEqual([]);
    });

    it("is counted at most once", () => {
      expect(runs.filter((run) => run.captureCount > 1)).toEqual([]);
    });

    it("has one of its photos in the library", () => {
      expect(
        runs.filter(
          (run) => run.libraryPhotoCount !== Math.min(1, run.photoCount),
        ),
      ).toEqual([]);
    });

    it("has every file that its photos name", () => {
      expect(runs.filter((run) => run.missingUris.length > 0)).toEqual([]);
    });

    it("leaves no unreferenced file", () => {
      expect(runs.filter((run) => run.unreferencedUris.length > 0)).toEqual([]);
    });

    it("leaves no job record", () => {
      expect(runs.filter((run) => run.jobKeys.length > 0)).toEqual([]);
    });

    it("causes no logged error", () => {
      expect(runs.filter((run) => run.loggedErrors.length > 0)).toEqual([]);
    });
  },
);
