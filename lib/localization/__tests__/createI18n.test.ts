import { createI18n } from "../createI18n";
import { LANGUAGES } from "../languages";
import { TRANSLATIONS } from "../translations";

it.each(LANGUAGES)("returns the %s texts synchronously", (language) => {
  expect(createI18n(language).t("gallery.emptyTitle")).toBe(
    TRANSLATIONS[language].gallery.emptyTitle,
  );
});

it("reports only Arabic as right-to-left", () => {
  const i18n = createI18n("en");

  expect(LANGUAGES.filter((tag) => i18n.dir(tag) === "rtl")).toEqual(["ar"]);
});

it("does not HTML-escape interpolated values", () => {
  const { t } = createI18n("es");

  expect(t("settings.version", { version: "1.1/2" })).toBe("Versión 1.1/2");
});

it.each(["DateTimeFormat", "NumberFormat"] as const)(
  "constructs one Intl.%s for all values of a format",
  (className) => {
    const { t } = createI18n("en");
    const constructor = jest.spyOn(Intl, className);

    for (const count of [2, 3])
      t("gallery.burst", { count, scene: "Pet", date: new Date(count) });

    expect(constructor).toHaveBeenCalledTimes(1);
  },
);

describe("dates", () => {
  const date = new Date(2025, 9, 5, 18, 42);

  it.each([
    ["en", "Oct 5, 2025"],
    ["de", "5. Okt. 2025"],
    ["ja", "2025年10月5日"],
  ] as const)("formats a date in %s as %s", (language, expected) => {
    expect(createI18n(language).t("detail.date", { date })).toBe(expected);
  });

  // The type of space before "PM" depends on the ICU version.
  it.each([
    ["en", /^6:42\sPM$/],
    ["de", /^18:42$/],
  ] as const)("formats a time in the hour cycle of %s", (language, pattern) => {
    expect(createI18n(language).t("detail.time", { date })).toMatch(pattern);
  });

  it("formats a date with its time", () => {
    expect(createI18n("de").t("gallery.photo", { scene: "Nacht", date })).toBe(
      "Foto, Nacht, 5. Okt. 2025, 18:42",
    );
  });
});

describe("numbers", () => {
  it.each([
    ["en", "123,456 selected"],
    ["de", "123.456 gewählt"],
    ["hi", "1,23,456 चुनी गईं"],
  ] as const)("uses the digit grouping of %s", (language, expected) => {
    const { t } = createI18n(language);

    expect(t("gallery.selectedCount", { count: 123_456 })).toBe(expected);
  });

  it.each([
    ["en", "0.5×"],
    ["fr", "0,5×"],
  ] as const)("uses the decimal separator of %s", (language, expected) => {
    const { t } = createI18n(language);

    expect(t("camera.zoomFactor", { zoom: 0.5 })).toBe(expected);
  });

  it.each([
    ["en", "Save 46%"],
    ["de", "Spare 46\u00a0%"],
    ["tr", "%46 tasarruf"],
  ] as const)("uses the percent format of %s", (language, expected) => {
    const { t } = createI18n(language);

    expect(t("paywall.discount", { discount: 0.46 })).toBe(expected);
  });
});

describe("without a native Intl.PluralRules, as on Hermes", () => {
  const NativePluralRules = Intl.PluralRules;
  let createPolyfilledI18n: typeof createI18n;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, "PluralRules");
    jest.isolateModules(() => {
      createPolyfilledI18n = jest.requireActual("../createI18n").createI18n;
    });
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules: NativePluralRules });
  });

  it.each([
    ["en", 1, "1 photo is waiting."],
    ["en", 2, "2 photos are waiting."],
    ["fr", 0, "0 photo en attente."],
    ["pt-BR", 1_000_000, "1.000.000 fotos aguardando."],
    ["ru", 2, "2 снимка ждут сохранения."],
    ["ru", 5, "5 снимков ждут сохранения."],
    ["ru", 21, "21 снимок ждёт сохранения."],
    ["ar", 2, "صورتان في الانتظار."],
    ["zh-Hant", 1, "1 張照片等待儲存。"],
  ] as const)(
    "selects the %s plural form for %d",
    (language, count, expected) => {
      const { t } = createPolyfilledI18n(language);

      expect(t("saveFailure.waitingPhotos", { count })).toBe(expected);
    },
  );
});

describe("system formats", () => {
  const date = new Date(2027, 9, 5, 18, 42);

  it("orders a date by the system's region", () => {
    const { t } = createI18n("en", { languageTags: ["de-DE", "en-GB"] });
    expect(t("detail.date", { date })).toBe("5 Oct 2027");
  });

  it("follows the system's 24-hour clock", () => {
    const { t } = createI18n("en", { uses24hourClock: true });
    expect(t("detail.time", { date })).toBe("18:42");
  });

  it("follows a change of the time zone", () => {
    const { t } = createI18n("de");
    t("detail.time", { date });
    const dateInBerlin = new Date("2027-10-05T12:00:00Z");
    dateInBerlin.getTimezoneOffset = () => -120;
    expect(t("detail.time", { date: dateInBerlin })).toBe("14:00");
  });
});
