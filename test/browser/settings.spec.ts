import { expect } from "@playwright/test";

import { test } from "./fixtures";

test("opens the language sheet with the current choice in view", async ({
  app,
  page,
}) => {
  await app.openApp("cameraPermission=denied");
  await app.openTab("settings");
  await page.getByRole("button", { name: "Language" }).click();
  await app.getControl("繁體中文", "radio").click();
  await page.getByRole("button", { name: "繁體中文" }).click();
  await expect(app.getControl("繁體中文", "radio")).toBeInViewport({
    ratio: 1,
  });
});
