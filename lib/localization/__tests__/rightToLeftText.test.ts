import { createI18n } from "../createI18n";
import {
  convertToLatinDigits,
  normalizeRightToLeftText,
} from "../rightToLeftText";

it("converts Arabic-Indic digits with their separators", () => {
  expect(convertToLatinDigits("١٬٢٣٤٫٥٠ ٦٧٨٩٪")).toBe("1,234.50 6789%");
});

it.each(["450 × 600", "3,024×4,032"])(
  "isolates %s as left-to-right",
  (dimensions) => {
    expect(normalizeRightToLeftText(`صورة ${dimensions}.`)).toBe(
      `صورة \u2066${dimensions}\u2069.`,
    );
  },
);

it("gives a date Latin digits in a region that uses Arabic-Indic ones", () => {
  const { t } = createI18n("ar", { languageTags: ["ar-EG"] });
  const date = new Date(2027, 9, 5);
  expect(t("plan.paidUntil", { product: "", date })).toMatch(/5 أكتوبر 2027/);
});
