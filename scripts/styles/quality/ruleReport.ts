import { STYLES, type Style } from "../../../lib/catalog/styles";
import { readLut } from "../lutFile";
import { COLOR_RULES } from "./colorRules";
import { isRuleApplicable, type ColorRule } from "./rule";
import { createStyleResponse, type StyleResponse } from "./styleResponse";

interface MeasuredStyle extends Style {
  response: StyleResponse;
}

/** Prints the range of values that each color rule measures on the bundled LUTs. */
export async function printRuleReport(): Promise<void> {
  const styles = await Promise.all(
    STYLES.map(async (style) => ({
      ...style,
      response: createStyleResponse(style.contrast, await readLut(style.id)),
    })),
  );
  const freeStyles = styles.filter((style) => style.isFree);
  const paidStyles = styles.filter((style) => !style.isFree);
  console.table(
    Object.fromEntries(
      COLOR_RULES.map((rule) => [
        rule.name,
        {
          free: formatRange(rule, freeStyles),
          paid: formatRange(rule, paidStyles),
        },
      ]),
    ),
  );
}

function formatRange(rule: ColorRule, styles: MeasuredStyle[]): string {
  const values = styles
    .filter((style) => isRuleApplicable(rule, style))
    .flatMap((style) => rule.measureValues(style.response));
  return [Math.min(...values), Math.max(...values)]
    .map((value) => Number(value.toFixed(4)))
    .join(" to ");
}
