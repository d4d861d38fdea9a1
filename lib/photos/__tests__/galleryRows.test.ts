import { phone } from "../../../test/testPhone";
import { groupPhotos } from "../bursts";
import { getGalleryRows } from "../galleryRows";

it("starts a header and a new row of tiles at local midnight", () => {
  jest.setSystemTime(new Date(2027, 2, 10, 0, 0, 4));
  const rows = getGalleryRows(groupPhotos(phone.seedPhotos(6)));
  expect(rows.map(({ kind, groups }) => [kind, groups.length])).toEqual([
    ["dayHeader", 4],
    ["tiles", 3],
    ["tiles", 1],
    ["dayHeader", 2],
    ["tiles", 2],
  ]);
});
