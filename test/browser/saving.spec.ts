import { expect } from "@playwright/test";

import { describePhoto } from "./describePhoto";
import { test } from "./fixtures";

test(
  "after a reload, a free user's 12 MP capture has 2048 px and the watermark",
  { tag: "@smoke" },
  async ({ app }) => {
    await app.openApp("sample=night-2&photoLongEdge=4032");
    await app.pressShutter();
    await app.waitForText("Saved");
    await app.openApp("cameraPermission=denied");
    await app.openTab("gallery");
    await app.getGalleryTiles().click();
    expect(describePhoto(await app.readSharedPhoto())).toEqual({
      width: 1536,
      height: 2048,
      hasWatermark: true,
    });
  },
);
