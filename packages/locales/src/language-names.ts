import type { Language } from "@tidyshift/domain/languages";

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
  it: "Italiano",
  pt: "Português",
  hr: "Hrvatski",
  sl: "Slovenščina",
};
