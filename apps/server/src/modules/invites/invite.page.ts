import type { Language } from "@tidyshift/domain/languages";
import { formatInviteCode } from "@tidyshift/domain/rules/invite-code";
import { getTranslator } from "../../rendering/localization";
import { renderPage } from "../../rendering/templates";
import type { InviteRow } from "./invites.repository";

export function renderInvitePage(
  { language, companyName }: InviteRow,
  inviteCode: string,
): string {
  const t = getTranslator(language);
  return renderPage("invite-page", {
    language,
    title: t("invite.heading", { companyName }),
    explanation: t("invite.page.explanation"),
    openAppLabel: t("invite.page.openApp"),
    codeLabel: t("invite.codeLabel"),
    inviteCode: formatInviteCode(inviteCode),
  });
}

export function renderInvalidInvitePage(language: Language): string {
  const t = getTranslator(language);
  return renderPage("notice-page", {
    language,
    title: t("invite.page.invalidTitle"),
    explanation: t("invite.page.invalidExplanation"),
  });
}
