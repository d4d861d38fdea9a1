import { expect, type Page } from "@playwright/test";
import type axe from "axe-core";

import { MINIMUM_TOUCH_SIZE } from "../../lib/theme";
import { test } from "./fixtures";
import { SCENARIOS } from "./scenarios";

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

for (const [scenarioName, { query, runScenario }] of Object.entries(
  SCENARIOS,
)) {
  test(`every state of "${scenarioName}" is accessible`, async ({
    app,
    page,
  }) => {
    await app.openApp(query);
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
    await runScenario(app, async (stateName) => {
      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
      expect.soft(await findSmallTargets(page), stateName).toEqual([]);
    });
  });
}
