import type { Language } from "@tidyshift/domain/languages";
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

const translators = new Map<Language, Translate>();

/** Each language has its own instance, whose `t` is three times as fast as one from `getFixedT`. */
export function getTranslator(language: Language): Translate {
  // i18next types the `t` of every instance by one global default namespace, which is "app".
  const translator =
    translators.get(language) ??
    (createI18n("server", serverMessages, language).t as unknown as Translate);
  translators.set(language, translator);
  return translator;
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
