const ARABIC_SYMBOLS = "٠١٢٣٤٥٦٧٨٩٫٬٪";
const LATIN_SYMBOLS = "0123456789.,%";
const ARABIC_SYMBOL_PATTERN = new RegExp(`[${ARABIC_SYMBOLS}]`, "g");
const DIMENSIONS_PATTERN = /\d[\d,]*\s?×\s?[\d,]*\d/g;

const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/**
 * The digits of Arabic numbers, dates and prices vary with the region and the OS
 * version, and Hermes on iOS ignores the `numberingSystem` option.
 */
export function convertToLatinDigits(text: string): string {
  return text.replace(
    ARABIC_SYMBOL_PATTERN,
    (symbol) => LATIN_SYMBOLS[ARABIC_SYMBOLS.indexOf(symbol)],
  );
}

/** Keeps the order of `text` inside a right-to-left paragraph. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Gives `text` one digit system, and keeps each width left of its height. */
export function normalizeRightToLeftText(text: string): string {
  return convertToLatinDigits(text).replace(
    DIMENSIONS_PATTERN,
    isolateLeftToRight,
  );
}
