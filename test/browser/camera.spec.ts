import { expect } from "@playwright/test";

import { test } from "./fixtures";

test("detects Food and selects its first style", async ({ app }) => {
  await app.openApp("sample=food-2");
  await app.waitForScene("food");
  await expect(app.getControl("Fresh", "radio")).toBeChecked();
});
