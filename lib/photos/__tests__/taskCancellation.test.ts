import { getNoticeKinds, launchAndRecover } from "../../../test/captureDriver";
import { phone } from "../../../test/testPhone";
import type { SelectionTask } from "../gallerySelection";

/** Runs a task on 12 photos, and cancels it at its first progress. */
async function runAndCancelTask(kind: SelectionTask["kind"]) {
  phone.seedPhotos(12);
  const core = await launchAndRecover();
  const { gallerySelection, photoStore } = core;
  await photoStore.loadAllPhotos();
  const { groups } = photoStore.state.getState();
  gallerySelection.toggleGroups(groups);
  const unsubscribe = gallerySelection.state.subscribe(({ task }) => {
    if (task && task.completedCount > 0)
      gallerySelection.cancelTaskOrSelection();
  });
  void gallerySelection.runTask(kind, groups);
  await jest.advanceTimersByTimeAsync(10);
  unsubscribe();
  return core;
}

it("stops a save after the current photo", async () => {
  await runAndCancelTask("save");
  expect(phone.deviceLibrary.photos).toHaveLength(1);
});

it("stops a deletion after the current batch, also for the next launch", async () => {
  await runAndCancelTask("delete");
  await (await launchAndRecover()).photoStore.loadAllPhotos();
  expect(phone.getStoredPhotos()).toHaveLength(2);
  expect(phone.getMissingUris()).toEqual([]);
});

it("opens no share sheet", async () => {
  await runAndCancelTask("share");
  expect(phone.shareSheet.sharePhotos).not.toHaveBeenCalled();
});

it.each([
  ["share", 12],
  ["save", 11],
  ["delete", 2],
] as const)("leaves the rest of a %s selected", async (kind, expectedCount) => {
  const { gallerySelection } = await runAndCancelTask(kind);
  expect(gallerySelection.state.getState()).toMatchObject({
    selectedIds: { size: expectedCount },
    task: null,
  });
});

it.each(["share", "save", "delete"] as const)(
  "reports no failure of a %s",
  async (kind) => {
    expect(getNoticeKinds(await runAndCancelTask(kind))).toEqual([]);
  },
);

it("does not stop the next task", async () => {
  const { gallerySelection, photoStore } = await runAndCancelTask("delete");
  await gallerySelection.runTask("delete", photoStore.state.getState().groups);
  expect(phone.getStoredPhotos()).toEqual([]);
});
