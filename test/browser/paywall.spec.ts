import { expect } from "@playwright/test";

import { describePhoto } from "./describePhoto";
import { test } from "./fixtures";

test("saves the capture at full size without a watermark after a purchase at the limit", async ({
  app,
}) => {
  await app.openApp("sample=night-2&captureCount=10");
  await app.pressShutter();
  await app.pressButton("Purchase");
  await app.waitForText("Saved");
  await app.pressButton("Latest photo");
  expect(describePhoto(await app.readSharedPhoto())).toEqual({
    width: 3024,
    height: 4032,
    hasWatermark: false,
  });
});
