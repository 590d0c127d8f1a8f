import "./plural-rules";

import {
  DEFAULT_LANGUAGE,
  isLanguage,
  type Language,
} from "@tidyshift/domain/languages";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import { createI18n } from "@tidyshift/locales/translator";
import { useTranslation } from "react-i18next";
import type { DeviceLocale } from "../ports/device-locale";
import { usePorts, type Ports } from "../ports/ports";

const LANGUAGE_STORAGE_KEY = "language";

function getLanguageCode(languageTag: string): string | undefined {
  return languageTag.split("-")[0];
}

/** The user's choice comes first, then the phone's preferences. */
export function createAppI18n({
  storage,
  getDeviceLocale,
}: Ports): ReturnType<typeof createI18n> {
  const candidates = [
    storage.getItem(LANGUAGE_STORAGE_KEY),
    ...getDeviceLocale().languageTags.map(getLanguageCode),
  ];
  return createI18n(
    "app",
    appMessages,
    candidates.find(isLanguage) ?? DEFAULT_LANGUAGE,
  );
}

/** Returns the phone's regional variant of `language`, such as "de-AT". */
export function findRegionalLocale(
  language: Language,
  { languageTags }: DeviceLocale,
): string | undefined {
  return languageTags.find(
    (languageTag) => getLanguageCode(languageTag) === language,
  );
}

export function useLanguage(): {
  language: Language;
  setLanguage: (language: Language) => void;
} {
  const { i18n } = useTranslation();
  const { storage } = usePorts();
  return {
    language: isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE,
    setLanguage(language) {
      void i18n.changeLanguage(language);
      storage.setItem(LANGUAGE_STORAGE_KEY, language);
    },
  };
}
