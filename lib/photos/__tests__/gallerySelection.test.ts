import { launchAndRecover } from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import type { PhotoGroup } from "../bursts";

let core: AppCore;
/** A single photo, then a burst of three whose middle frame is the sharpest. */
let groups: PhotoGroup[];

beforeEach(async () => {
  const [, ...frames] = phone.seedPhotos(4);
  core = await launchAndRecover();
  for (const [index, frame] of frames.entries())
    await core.photoStore.updatePhoto(frame, {
      burstId: "burst",
      sharpness: index % 2,
    });
  await core.photoStore.loadAllPhotos();
  groups = core.photoStore.state.getState().groups;
  core.gallerySelection.toggleGroups(groups);
});

function getSelectedIds() {
  return core.gallerySelection.state.getState().selectedIds;
}

it("deselects groups that are all selected", () => {
  core.gallerySelection.toggleGroups(groups);
  expect(getSelectedIds()).toEqual(new Set());
});

it("selects all of the groups if only some are selected", () => {
  core.gallerySelection.toggleGroups([groups[0]]);
  core.gallerySelection.toggleGroups(groups);
  expect(getSelectedIds()).toEqual(new Set(["seeded-0", "burst"]));
});

it("saves only the cover of a burst", async () => {
  await core.gallerySelection.runTask("save", groups);
  expect(phone.deviceLibrary.getFileNames()).toEqual([
    "Scenetone-20270310-115959.jpg",
    "Scenetone-20270310-115957-000.jpg",
  ]);
});

it("shares only the cover of a burst", async () => {
  await core.gallerySelection.runTask("share", [groups[1]]);
  expect(phone.shareSheet.sharePhotos).toHaveBeenCalledWith([
    expect.stringContaining("115957-000.jpg"),
  ]);
});

it("deletes every frame of a burst", async () => {
  await core.gallerySelection.runTask("delete", [groups[1]]);
  expect(phone.getStoredPhotos()).toMatchObject([{ id: "seeded-0" }]);
});

it("ends selection mode after a complete task", async () => {
  await core.gallerySelection.runTask("delete", groups);
  expect(getSelectedIds()).toBeNull();
});

it("reports the progress of a task", async () => {
  const counts: unknown[] = [];
  core.gallerySelection.state.subscribe(({ task }) =>
    counts.push(task?.completedCount),
  );
  await core.gallerySelection.runTask("delete", groups);
  expect(counts).toEqual([0, 4, undefined]);
});

it("ignores a second task while one runs", async () => {
  await Promise.all([
    core.gallerySelection.runTask("save", groups),
    core.gallerySelection.runTask("save", groups),
  ]);
  expect(phone.deviceLibrary.photos).toHaveLength(2);
});

it("asks once for library access that is refused", async () => {
  phone.deviceLibrary.requestAddPermission.mockResolvedValue(false);
  await core.gallerySelection.runTask("save", groups);
  expect(phone.deviceLibrary.requestAddPermission).toHaveBeenCalledTimes(1);
});

describe("a save that fails for one photo", () => {
  beforeEach(async () => {
    expectLoggedError("Failed to add a photo to the device library");
    phone.deviceLibrary.addPhoto.mockRejectedValueOnce(
      new Error("Library unavailable"),
    );
    await core.gallerySelection.runTask("save", groups);
  });

  it("reports how many failed", () => {
    expect(core.noticeStore.state.getState()).toEqual([
      { kind: "someNotAdded", values: { failedCount: 1, totalCount: 2 } },
    ]);
  });

  it("leaves only that photo selected", () => {
    expect(getSelectedIds()).toEqual(new Set(["seeded-0"]));
  });
});

it("reports how many photos could not be deleted", async () => {
  expectLoggedError("Failed to delete the files of a photo");
  jest
    .spyOn(core.services.fileStore, "deleteFile")
    .mockRejectedValueOnce(new Error("EACCES"));
  await core.gallerySelection.runTask("delete", groups);
  expect(core.noticeStore.state.getState()).toEqual([
    { kind: "someNotDeleted", values: { failedCount: 1, totalCount: 4 } },
  ]);
});
