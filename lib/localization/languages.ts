/** Each supported language's name in that language, by BCP 47 tag. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  "pt-BR": "Português (Brasil)",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  ru: "Русский",
  tr: "Türkçe",
  ar: "العربية",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  ja: "日本語",
  ko: "한국어",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const DEFAULT_LANGUAGE: Language = "en";

const TRADITIONAL_CHINESE_TAG = /^zh-(hant|tw|hk|mo)\b/i;

export function matchLanguage(languageTag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_TAG.test(languageTag)) return "zh-Hant";
  const [languageCode] = languageTag.split("-");
  return LANGUAGES.find((language) => language.split("-")[0] === languageCode);
}

/** Returns the first supported language in the system's `languageTags`. */
export function selectLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}
