import type { Language } from "@tidyshift/domain/languages";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@tidyshift/domain/limits";
import type { EmailContent } from "../../rendering/email";
import { getTranslator } from "../../rendering/localization";

export function buildSignInCodeEmail(
  language: Language,
  code: string,
): EmailContent {
  const t = getTranslator(language);
  return {
    subject: t("signInCode.subject", { code }),
    senderName: "Tidyshift",
    heading: t("signInCode.heading"),
    paragraphs: [
      t("signInCode.explanation", { minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
    ],
    code: { value: code },
    footnote: t("signInCode.footnote"),
  };
}
