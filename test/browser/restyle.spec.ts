import { expect } from "@playwright/test";

import { test } from "./fixtures";
import { getSamplePath } from "./PreviewPage";

test("saves an import in its detected scene's style", async ({ app }) => {
  await app.openApp("cameraPermission=denied");
  await app.importFile(getSamplePath("food-2"));
  await app.pressButton("Save");
  await expect(app.getText("Food · Fresh")).toBeVisible();
});
