import { DEFAULT_LANGUAGE, type Language } from "@tidyshift/domain/languages";
import {
  createFormatters,
  type Formatters,
} from "@tidyshift/locales/formatters";
import { serverMessages } from "@tidyshift/locales/server-messages.generated";
import { createI18n } from "@tidyshift/locales/translator";
import type { TFunction } from "i18next";

export type Translate = TFunction<"server">;

export interface Localization extends Formatters {
  t: Translate;
}

const i18n = createI18n("server", serverMessages, DEFAULT_LANGUAGE);

export function getTranslator(language: Language): Translate {
  return i18n.getFixedT(language, "server");
}

export function createLocalization(
  language: Language,
  { timezone, currency }: { timezone: string; currency: string },
): Localization {
  return {
    t: getTranslator(language),
    ...createFormatters({ language, timezone, currency }),
  };
}
