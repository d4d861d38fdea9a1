import PluralRules from "intl-pluralrules/plural-rules";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { LANGUAGES, type Language } from "../languages";
import { TRANSLATIONS, type Translation } from "../translations";

const LOCALES_DIRECTORY = path.join(__dirname, "../../../assets/locales");
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const COUNT_PLACEHOLDER = "{{count, number}}";

/** Returns a `[dotted key, text]` entry for each text in `translation`. */
function listEntries(
  translation: Translation,
  keyPrefix = "",
): [string, string][] {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

const ENGLISH_TEXTS = Object.fromEntries(listEntries(TRANSLATIONS.en));

/** Returns the English keys, with the plural categories of `language`. */
function listExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new PluralRules(language).resolvedOptions();
  const keys = Object.keys(ENGLISH_TEXTS).flatMap((key) =>
    pluralCategories.map((category) =>
      key.replace(PLURAL_SUFFIX, `_${category}`),
    ),
  );
  return [...new Set(keys)];
}

function getEnglishText(key: string): string {
  return ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, "_other")] ?? "";
}

describe.each(LANGUAGES)("%s", (language) => {
  const translation = TRANSLATIONS[language];
  const entries = listEntries(translation);

  function listRequiredPlaceholders(key: string, text: string): string[] {
    // Arabic expresses the counts 0, 1 and 2 without a numeral.
    const isCountOptional = language === "ar" && /_(zero|one|two)$/.test(key);
    return (text.match(PLACEHOLDER) ?? [])
      .filter((match) => !(isCountOptional && match === COUNT_PLACEHOLDER))
      .map((match) => `${key}: ${match}`)
      .sort();
  }

  it("is imported from the file named after its tag", () => {
    const filePath = path.join(LOCALES_DIRECTORY, `${language}.json`);

    expect(translation).toEqual(JSON.parse(readFileSync(filePath, "utf8")));
  });

  it("has exactly the English keys, with each of its plural forms", () => {
    const keys = entries.map(([key]) => key);

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  });

  it("has the English placeholders and formats", () => {
    const actual = entries.flatMap(([key, text]) =>
      listRequiredPlaceholders(key, text),
    );
    const expected = entries.flatMap(([key]) =>
      listRequiredPlaceholders(key, getEnglishText(key)),
    );

    expect(actual).toEqual(expected);
  });

  it("has no empty text", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  it.each(["scenes", "styles"] as const)(
    "has no duplicate name in %s",
    (section) => {
      const names = Object.values(translation[section]);

      expect(names).toEqual([...new Set(names)]);
    },
  );
});

it("assets/locales has one JSON file per supported language", () => {
  const fileNames = readdirSync(LOCALES_DIRECTORY).filter((fileName) =>
    fileName.endsWith(".json"),
  );
  const expected = LANGUAGES.map((language) => `${language}.json`);

  expect(fileNames.sort()).toEqual(expected.sort());
});
