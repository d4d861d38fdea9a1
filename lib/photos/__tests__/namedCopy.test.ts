import { launchAndSaveCapture } from "../../../test/captureDriver";
import { phone } from "../../../test/testPhone";
import { getPhotoBaseName } from "../namedCopy";

it("names a photo by the local time of its capture", () => {
  const [photo] = phone.seedPhotos(1, {
    capturedAt: "2019-05-04T23:02:33+09:00",
  });
  expect(getPhotoBaseName(photo)).toBe("Scenetone-20190504-230233");
});

it("gives the frames of a burst distinct names in order", async () => {
  await launchAndSaveCapture({
    frameCount: 3,
    pressedAt: new Date(2027, 0, 2, 14, 2, 33, 998),
  });
  expect(phone.getStoredPhotos().map(getPhotoBaseName)).toEqual([
    "Scenetone-20270102-140233-998",
    "Scenetone-20270102-140233-999",
    "Scenetone-20270102-140234-000",
  ]);
});
