import { phone } from "../../../test/testPhone";
import { getCoverPhoto, groupPhotos } from "../bursts";

it("covers a burst with its sharpest frame", () => {
  const frames = phone
    .seedPhotos(3)
    .map((photo, index) => ({ ...photo, sharpness: [1, 3, 2][index] }));
  expect(getCoverPhoto(frames)).toBe(frames[1]);
});

it("covers a burst without sharpness values with its earliest frame", () => {
  const frames = phone.seedPhotos(3);
  expect(getCoverPhoto(frames)).toBe(frames[2]);
});

it("groups the frames of a burst oldest first, between the single photos", () => {
  const photos = phone.seedPhotos(4).map((photo, index) => ({
    ...photo,
    burstId: [null, "b", "b", null][index],
  }));
  expect(groupPhotos(photos).map(({ frames }) => frames)).toEqual([
    [photos[0]],
    [photos[2], photos[1]],
    [photos[3]],
  ]);
});
