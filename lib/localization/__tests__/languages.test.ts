import { LANGUAGES, selectLanguage } from "../languages";

describe("selectLanguage", () => {
  it.each(LANGUAGES)("selects %s for its own tag", (language) => {
    expect(selectLanguage([language])).toBe(language);
  });

  it.each([
    ["de-AT", "de"],
    ["es-419", "es"],
    ["ar-EG", "ar"],
  ])("ignores the region of %s", (languageTag, expected) => {
    expect(selectLanguage([languageTag])).toBe(expected);
  });

  it.each(["zh-TW", "zh-HK", "zh-MO", "zh-Hant-TW", "zh-Hant-CN"])(
    "selects zh-Hant for %s",
    (languageTag) => {
      expect(selectLanguage([languageTag])).toBe("zh-Hant");
    },
  );

  it.each(["zh", "zh-CN", "zh-SG", "zh-Hans-HK", "zh-Hans-TW"])(
    "selects zh-Hans for %s",
    (languageTag) => {
      expect(selectLanguage([languageTag])).toBe("zh-Hans");
    },
  );

  it.each(["pt", "pt-PT", "pt-AO"])("selects pt-BR for %s", (languageTag) => {
    expect(selectLanguage([languageTag])).toBe("pt-BR");
  });

  it("selects the first of several supported languages", () => {
    expect(selectLanguage(["ja-JP", "en-US", "de-DE"])).toBe("ja");
  });

  it("prefers a later supported language to the default", () => {
    expect(selectLanguage(["nl-BE", "fr-BE"])).toBe("fr");
  });

  it("does not match a language code by its prefix", () => {
    expect(selectLanguage(["kok-IN", "hi-IN"])).toBe("hi");
  });

  it("defaults to English when no language is supported", () => {
    expect(selectLanguage(["nl-NL", "sv-SE"])).toBe("en");
  });

  it("defaults to English for an empty list", () => {
    expect(selectLanguage([])).toBe("en");
  });
});
