import { phone } from "../../../test/testPhone";
import { groupPhotos } from "../../photos/bursts";
import type { Photo } from "../../photos/photo";
import {
  getGroupOnPage,
  getPageRange,
  isSharpestFrame,
  openViewer,
  replaceGroups,
  turnPage,
} from "../viewerState";

const IDS = ["newest", "frame-3", "frame-2", "frame-1", "older", "oldest"];

/** Newest first. The sharpest frame of the burst is "frame-2". */
let photos: Photo[];

beforeEach(() => {
  photos = phone.seedPhotos(IDS.length).map((photo, index) => ({
    ...photo,
    id: IDS[index],
    burstId: IDS[index].startsWith("frame") ? "frame-1" : null,
    sharpness: IDS[index] === "frame-2" ? 9 : 1,
  }));
});

function getGroupsWithout(...ids: string[]) {
  return groupPhotos(photos.filter(({ id }) => !ids.includes(id)));
}

function openPhoto(photoId: string) {
  return openViewer(groupPhotos(photos), photoId)!;
}

describe("openViewer", () => {
  it("shows the requested frame of a burst", () => {
    expect(openPhoto("frame-3").photo.id).toBe("frame-3");
  });

  it("shows the cover of a burst whose first frame was not saved", () => {
    const state = openViewer(getGroupsWithout("frame-1"), "frame-1");
    expect(state?.photo.id).toBe("frame-2");
  });

  it("shows no other photo while the requested one does not exist", () => {
    expect(openViewer(getGroupsWithout("newest"), "newest")).toBeNull();
  });
});

describe("paging", () => {
  it("shows a burst as one page with its sharpest frame", () => {
    const state = openPhoto("newest");
    const ids = [1, 2].map((step) => turnPage(state, step).photo.id);
    expect(ids).toEqual(["frame-2", "older"]);
  });

  it("numbers the pages from the opened photo", () => {
    expect(getPageRange(openPhoto("older"))).toEqual([-2, 1]);
  });

  it("keeps the page range after a move", () => {
    expect(getPageRange(turnPage(openPhoto("older"), -2))).toEqual([-2, 1]);
  });

  it.each([-1, 4])("ignores a step of %i beyond an end", (step) => {
    const state = openPhoto("newest");
    expect(turnPage(state, step)).toBe(state);
  });
});

describe("replaceGroups", () => {
  it("keeps every photo on its page when one is added at the front", () => {
    const opened = openViewer(getGroupsWithout("newest"), "older")!;
    const state = replaceGroups(opened, groupPhotos(photos))!;
    const ids = [-2, 0, 1].map((page) => getGroupOnPage(state, page)?.id);
    expect(ids).toEqual(["newest", "older", "oldest"]);
  });

  it("extends the page range as older photos load", () => {
    const opened = openViewer(groupPhotos(photos.slice(0, 1)), "newest")!;
    const state = replaceGroups(opened, groupPhotos(photos))!;
    expect(getPageRange(state)).toEqual([0, 3]);
  });

  it("shows the updated record of the selected frame", () => {
    const updatedPhotos = photos.map((photo) => ({
      ...photo,
      isInLibrary: true,
    }));
    const state = replaceGroups(
      openPhoto("frame-1"),
      groupPhotos(updatedPhotos),
    );
    expect(state?.photo).toMatchObject({ id: "frame-1", isInLibrary: true });
  });

  it.each([
    ["older", "oldest"],
    ["oldest", "older"],
    ["newest", "frame-2"],
    ["frame-2", "frame-3"],
    ["frame-3", "frame-2"],
  ])("replaces the deleted photo %s with %s", (deletedId, expectedId) => {
    const state = replaceGroups(
      openPhoto(deletedId),
      getGroupsWithout(deletedId),
    );
    expect(state?.photo.id).toBe(expectedId);
  });

  it("returns null once no photo is left", () => {
    expect(replaceGroups(openPhoto("newest"), [])).toBeNull();
  });
});

describe("isSharpestFrame", () => {
  function getMarkedIds() {
    return groupPhotos(photos).flatMap((group) =>
      group.frames
        .filter((frame) => isSharpestFrame(frame, group))
        .map(({ id }) => id),
    );
  }

  it("marks one frame of a burst and no single photo", () => {
    expect(getMarkedIds()).toEqual(["frame-2"]);
  });

  it("marks no frame of a burst that was not measured", () => {
    photos = photos.map((photo) => ({ ...photo, sharpness: null }));
    expect(getMarkedIds()).toEqual([]);
  });
});
