import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  type Language,
} from "@tidyshift/domain/languages";
import { createInstance, type i18n as I18n, type ResourceKey } from "i18next";
import type { appMessages } from "./app-messages.generated";
import type { serverMessages } from "./server-messages.generated";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "app";
    resources: { app: typeof appMessages.en; server: typeof serverMessages.en };
  }
}

/** The caller passes its own catalog, so that the app's bundle holds no server messages. */
export function createI18n(
  namespace: "app" | "server",
  messages: Record<Language, ResourceKey>,
  language: Language,
): I18n {
  const i18n = createInstance({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: namespace,
    ns: namespace,
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [code, { [namespace]: messages[code] }]),
    ),
    initAsync: false,
    // Messages are plain text. React and the HTML templates escape them where they are rendered.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
}
