import { getNoticeKinds } from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";

let core: AppCore;

beforeEach(async () => {
  core = await phone.launchCore();
});

it("gives two photos of one second distinct names", async () => {
  await core.photoSharer.sharePhotos(
    phone.seedPhotos(2, { capturedAt: "2027-01-02T14:02:33.000+01:00" }),
  );
  expect(phone.shareSheet.sharePhotos).toHaveBeenCalledWith([
    expect.stringContaining("/Scenetone-20270102-140233.jpg"),
    expect.stringContaining("/Scenetone-20270102-140233_2.jpg"),
  ]);
});

it("shares the styled file", async () => {
  const [photo] = phone.seedPhotos(1);
  phone.disk.files.set(
    phone.disk.documentsUri + photo.styledPath,
    new Uint8Array([7]),
  );
  await core.photoSharer.sharePhotos([photo]);
  expect(phone.disk.readFile(phone.getUnreferencedUris()[0])).toEqual(
    new Uint8Array([7]),
  );
});

it("opens one sheet for two simultaneous calls", async () => {
  const photos = phone.seedPhotos(1);
  await Promise.all([
    core.photoSharer.sharePhotos(photos),
    core.photoSharer.sharePhotos(photos),
  ]);
  expect(phone.shareSheet.sharePhotos).toHaveBeenCalledTimes(1);
});

it("keeps only the files of the latest share", async () => {
  await core.photoSharer.sharePhotos(phone.seedPhotos(2));
  await core.photoSharer.shareImage(new Uint8Array(1), "card.jpg");
  expect(phone.getUnreferencedUris()).toEqual([
    expect.stringContaining("card.jpg"),
  ]);
});

it("reports a missing file and shares the others", async () => {
  const photos = phone.seedPhotos(2);
  phone.disk.files.delete(phone.disk.documentsUri + photos[0].styledPath);
  await core.photoSharer.sharePhotos(photos);
  expect(getNoticeKinds(core)).toEqual(["someNotShared"]);
  expect(phone.shareSheet.sharePhotos).toHaveBeenCalledWith([
    expect.stringContaining("115958"),
  ]);
});

it("names a full disk as the cause", async () => {
  expectLoggedError("Failed to share");
  phone.disk.isFullFor = () => true;
  await core.photoSharer.sharePhotos(phone.seedPhotos(1));
  expect(getNoticeKinds(core)).toEqual(["shareDiskFull"]);
});
