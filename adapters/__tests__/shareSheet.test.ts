import { shareAsync } from "expo-sharing";

import { shareSheet } from "../shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PHOTO_URI = "file:///documents/photos/a.jpg";

it("shares the file as a JPEG", async () => {
  await shareSheet.sharePhoto(PHOTO_URI);

  expect(shareAsync).toHaveBeenCalledWith(PHOTO_URI, {
    mimeType: "image/jpeg",
  });
});
