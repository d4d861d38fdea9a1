import ar from "../../assets/locales/ar.json";
import de from "../../assets/locales/de.json";
import en from "../../assets/locales/en.json";
import es from "../../assets/locales/es.json";
import fr from "../../assets/locales/fr.json";
import hi from "../../assets/locales/hi.json";
import id from "../../assets/locales/id.json";
import it from "../../assets/locales/it.json";
import ja from "../../assets/locales/ja.json";
import ko from "../../assets/locales/ko.json";
import ptBR from "../../assets/locales/pt-BR.json";
import ru from "../../assets/locales/ru.json";
import tr from "../../assets/locales/tr.json";
import zhHans from "../../assets/locales/zh-Hans.json";
import zhHant from "../../assets/locales/zh-Hant.json";
import type { Language } from "./languages";

export interface Translation {
  [key: string]: string | Translation;
}

export const TRANSLATIONS = {
  en,
  es,
  "pt-BR": ptBR,
  fr,
  de,
  it,
  ru,
  tr,
  ar,
  hi,
  id,
  ja,
  ko,
  "zh-Hans": zhHans,
  "zh-Hant": zhHant,
} satisfies Record<Language, Translation>;
