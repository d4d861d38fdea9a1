// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import "intl-pluralrules";

import { createInstance, dir, type i18n } from "i18next";

import { getUtcOffsetMs } from "../localTime";
import { DEFAULT_LANGUAGE, matchLanguage, type Language } from "./languages";
import { normalizeRightToLeftText } from "./rightToLeftText";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

const DATE_FIELDS = {
  year: "numeric",
  month: "short",
  day: "numeric",
} as const;
const TIME_FIELDS = { hour: "numeric", minute: "2-digit" } as const;

/** The formats that a placeholder can name, as in `{{date, time}}`. */
const DATE_FORMATS = {
  date: DATE_FIELDS,
  time: TIME_FIELDS,
  weekdayAndDate: { weekday: "long", month: "short", day: "numeric" } as const,
  dateAndTime: { ...DATE_FIELDS, ...TIME_FIELDS },
};

const NUMBER_FORMATS = { number: {}, percent: { style: "percent" } } as const;

const RIGHT_TO_LEFT_PROCESSOR = {
  type: "postProcessor",
  name: "rightToLeft",
  process: normalizeRightToLeftText,
} as const;

interface SystemFormats {
  languageTags?: string[];
  uses24hourClock?: boolean | null;
}

interface Formatter<Value> {
  format(value: Value): string;
}

/**
 * An `Intl.DateTimeFormat` keeps the time zone in which it was constructed. This
 * one applies the offset itself, so it follows a change of zone as `Date` does.
 */
function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Formatter<Date> {
  const utcFormatter = new Intl.DateTimeFormat(locale, {
    ...options,
    timeZone: "UTC",
  });
  return {
    format: (date) =>
      utcFormatter.format(date.getTime() + getUtcOffsetMs(date)),
  };
}

/**
 * Constructs one formatter, at its first use. i18next's `addCached` and its own
 * `number` format construct one for each distinct value, which is slow on Hermes.
 */
function addFormat<Value>(
  instance: i18n,
  name: string,
  createFormatter: () => Formatter<Value>,
): void {
  let formatter: Formatter<Value> | undefined;
  instance.services.formatter?.add(name, (value) => {
    formatter ??= createFormatter();
    return formatter.format(value);
  });
}

/** Dates follow the system's clock setting, and its region for `language` if it has one. */
export function createI18n(
  language: Language,
  { languageTags = [], uses24hourClock = null }: SystemFormats = {},
): i18n {
  const dateLocale =
    languageTags.find((tag) => matchLanguage(tag) === language) ?? language;
  const clockFields =
    uses24hourClock === null
      ? {}
      : ({ hourCycle: uses24hourClock ? "h23" : "h12" } as const);
  const instance = createInstance().use(RIGHT_TO_LEFT_PROCESSOR);
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([tag, translation]) => [
        tag,
        { translation },
      ]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
    postProcess: dir(language) === "rtl" && RIGHT_TO_LEFT_PROCESSOR.name,
  });
  for (const [name, fields] of Object.entries(DATE_FORMATS)) {
    const options = { ...fields, ...clockFields };
    addFormat(instance, name, () => createDateFormatter(dateLocale, options));
  }
  for (const [name, options] of Object.entries(NUMBER_FORMATS))
    addFormat(instance, name, () => new Intl.NumberFormat(language, options));
  return instance;
}
