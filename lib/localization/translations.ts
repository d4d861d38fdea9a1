import en from "../../assets/locales/en.json";

export const TRANSLATIONS = { en };
