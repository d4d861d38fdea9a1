import { phone } from "../../../test/testPhone";
import { getReadablePaths } from "../readablePaths";

describe("getReadablePaths", () => {
  it("compares with the original where one was kept", () => {
    const [photo] = phone.seedPhotos(1);
    expect(getReadablePaths(photo, []).beforePath).toBe(photo.originalPath);
  });

  it("replaces an unreadable original with the unstyled copy", () => {
    const [photo] = phone.seedPhotos(1);
    expect(getReadablePaths(photo, [photo.originalPath!]).beforePath).toBe(
      photo.unstyledPreviewPath,
    );
  });

  it("has no before side if the only unstyled file is unreadable", () => {
    const [photo] = phone.seedPhotos(1, { originalPath: null });
    expect(getReadablePaths(photo, [photo.unstyledPreviewPath])).toEqual({
      beforePath: null,
      afterPath: photo.styledPath,
    });
  });
});
