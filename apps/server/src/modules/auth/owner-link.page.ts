import type { FastifyReply } from "fastify";
import { getBrowserLanguage } from "../../http/accept-language";
import { sendPage } from "../../http/page-response";
import { getTranslator } from "../../rendering/localization";
import { renderPage } from "../../rendering/templates";

const STATUS_BY_NOTICE = {
  invalidLink: 404,
  billingUnavailable: 503,
  billingDone: 200,
};

export function sendOwnerLinkPage(
  reply: FastifyReply,
  notice: keyof typeof STATUS_BY_NOTICE,
): FastifyReply {
  const language = getBrowserLanguage(reply.request);
  const t = getTranslator(language);
  return sendPage(
    reply.status(STATUS_BY_NOTICE[notice]),
    renderPage("notice-page", {
      language,
      title: t(`ownerLink.${notice}.title`),
      explanation: t(`ownerLink.${notice}.explanation`),
    }),
  );
}
