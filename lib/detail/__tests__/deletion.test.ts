import { getNoticeKinds } from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { phone } from "../../../test/testPhone";
import { groupPhotos } from "../../photos/bursts";
import { deleteOtherFrames, dismissDeleteFailure } from "../deletion";

describe("deleteOtherFrames", () => {
  it("keeps the given frame even if it is not the cover", async () => {
    const [group] = groupPhotos(phone.seedPhotos(3, { burstId: "burst" }));
    await deleteOtherFrames(group.frames[1], group, await phone.launchCore());
    expect(phone.getStoredPhotos()).toEqual([group.frames[1]]);
  });

  it("reports how many frames it could not delete", async () => {
    const [group] = groupPhotos(phone.seedPhotos(4, { burstId: "burst" }));
    const core = await phone.launchCore();
    jest
      .spyOn(core.services.fileStore, "deleteFile")
      .mockRejectedValueOnce(new Error("EPERM"));
    expectLoggedError("Failed to delete the files of a photo");
    await deleteOtherFrames(group.cover, group, core);
    expect(core.noticeStore.state.getState()).toEqual([
      { kind: "someNotDeleted", values: { failedCount: 1, totalCount: 3 } },
    ]);
  });
});

describe("dismissDeleteFailure", () => {
  it("leaves other notices", async () => {
    const core = await phone.launchCore();
    core.noticeStore.showNotice("autoSaveDenied");
    dismissDeleteFailure(core.noticeStore);
    expect(getNoticeKinds(core)).toEqual(["autoSaveDenied"]);
  });
});
