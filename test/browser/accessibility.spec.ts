import { expect, type Page } from "@playwright/test";
import type axe from "axe-core";

import { MINIMUM_TOUCH_SIZE } from "../../lib/theme";
import { test } from "./fixtures";
import { SCENARIOS } from "./scenarios";

const AXE_PATH = require.resolve("axe-core/axe.min.js");
const CONTROL_SELECTOR = ["button", "link", "radio", "slider", "switch", "tab"]
  .map((role) => `[role=${role}]`)
  .join();

// Without animations, colors and sizes are final when a state appears.
test.use({ contextOptions: { reducedMotion: "reduce" } });

function findSeriousViolations(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await (
      window as unknown as { axe: typeof axe }
    ).axe.run({ resultTypes: ["violations"] });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map((control) => control.outerHTML),
      MINIMUM_TOUCH_SIZE,
    );
}

/** Closes the app and deletes its files and records. */
async function resetApp(page: Page) {
  const { origin } = new URL(page.url());
  // A document of the same origin keeps the process and its compiled code.
  await page.goto("/page.css");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "indexeddb",
  });
}

const SCENARIO_NAMES = Object.keys(SCENARIOS);
const FEATURES = new Set(SCENARIO_NAMES.map((name) => name.split(":")[0]));

// A feature's scenarios share a page, since a new one compiles the app and Skia again.
for (const feature of FEATURES) {
  test(`every ${feature} state is accessible`, async ({ app, page }) => {
    test.slow();
    for (const name of SCENARIO_NAMES.filter((name) =>
      name.startsWith(`${feature}:`),
    )) {
      await test.step(name, async () => {
        const { query, runScenario } = SCENARIOS[name];
        await app.openApp(query);
        await page.addScriptTag({ path: AXE_PATH });
        await runScenario(app, async (stateName) => {
          expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
          expect.soft(await findSmallTargets(page), stateName).toEqual([]);
        });
        await resetApp(page);
      });
    }
  });
}
