import type { Browser } from "@playwright/test";
import { parseArgs } from "node:util";
import { z } from "zod";

import { LANGUAGES } from "../../lib/localization/languages";
import { PreviewPage } from "../../test/browser/PreviewPage";
import { SCENARIOS } from "../../test/browser/scenarios";
import type { Scenario } from "../../test/browser/scenarios/scenario";
import { runWithPreview } from "../previewServer";
import { FAULT_SCENARIOS } from "./faultScenarios";

const OUTPUT_DIRECTORY = "output/screenshots";
/** Without a GPU, the default of 30 fps keeps a core busy. */
const LOW_FRAME_RATE_QUERY = "frameRate=8";
const ANIMATION_TIMEOUT_MS = 900;
/** Long enough for Metro to build the bundle of a preview at `PREVIEW_URL`. */
const STEP_TIMEOUT_MS = 120_000;

const DEFAULT_VARIANTS = [
  "390x844_light_en",
  "320x568_dark_de",
  "375x667_light_ar",
  "430x932_dark_hi",
  "390x844_dark_ja",
];

const variantSchema = z.tuple([
  z.coerce.number(),
  z.coerce.number(),
  z.enum(["light", "dark"]),
  z.enum(LANGUAGES),
]);

function selectScenarios(namePattern: RegExp): Scenario[] {
  const scenarios = { ...SCENARIOS, ...FAULT_SCENARIOS };
  const names = Object.keys(scenarios);
  const selectedNames = names.filter((name) => namePattern.test(name));
  if (selectedNames.length === 0)
    throw new Error(
      `--scenario ${namePattern} matches none of: ${names.join("; ")}`,
    );
  return selectedNames.map((name) => scenarios[name]);
}

async function captureVariant(
  browser: Browser,
  baseURL: string,
  variant: string,
  scenarios: Scenario[],
  deviceScaleFactor: number,
): Promise<void> {
  const [width, height, colorScheme, locale] = variantSchema.parse(
    variant.split(/[x_]/),
  );
  for (const { query, runScenario } of scenarios) {
    const page = await browser.newPage({
      baseURL,
      viewport: { width, height },
      colorScheme,
      locale,
      deviceScaleFactor,
    });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const app = new PreviewPage(page, locale, LOW_FRAME_RATE_QUERY);
    await app.openApp(query);
    await runScenario(app, async (stateName) => {
      // Timed in the page, so that rendering which blocks it is waited for too.
      await page.evaluate(
        (timeoutMs) => new Promise((resolve) => setTimeout(resolve, timeoutMs)),
        ANIMATION_TIMEOUT_MS,
      );
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${variant}/${stateName}.png`,
        animations: "disabled",
        // Escape, which closes a sheet, turns on the browser's focus outline.
        style: ":focus-visible { outline: none }",
      });
    });
    await page.close();
  }
  console.log(`Wrote ${OUTPUT_DIRECTORY}/${variant}/`);
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      scale: { type: "string", default: "1" },
      scenario: { type: "string", default: "" },
    },
  });
  const scenarios = selectScenarios(new RegExp(values.scenario));
  await runWithPreview(async (browser, baseURL) => {
    for (const variant of positionals.length > 0
      ? positionals
      : DEFAULT_VARIANTS) {
      await captureVariant(
        browser,
        baseURL,
        variant,
        scenarios,
        Number(values.scale),
      );
    }
  });
}

void main();
