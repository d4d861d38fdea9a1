import type { Style } from "../../../lib/catalog/styles";
import type { ColorTransform } from "../color";
import { GRADES } from "../grades";
import { isMonochrome } from "../grading/grade";
import type { Limits } from "./limits";
import type { StyleResponse } from "./styleResponse";

export interface ColorRule {
  name: string;
  /** Every returned value must be within the style's limits. */
  measureValues: (response: StyleResponse) => number[];
  free: Limits;
  paid: Limits;
  excludesMonochrome?: boolean;
}

/** Returns a `measureValues` that measures each of `inputs`. */
export function measureInputs<Input>(
  inputs: Input[],
  measureInput: (transform: ColorTransform, input: Input) => number,
): ColorRule["measureValues"] {
  return ({ transform }) =>
    inputs.map((input) => measureInput(transform, input));
}

export function isRuleApplicable(rule: ColorRule, style: Style): boolean {
  return !(rule.excludesMonochrome && isMonochrome(GRADES[style.id]));
}

export function getRuleLimits(rule: ColorRule, style: Style): Limits {
  return style.isFree ? rule.free : rule.paid;
}
