import { phone } from "../../../test/testPhone";
import { getCoverPhoto } from "../bursts";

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
