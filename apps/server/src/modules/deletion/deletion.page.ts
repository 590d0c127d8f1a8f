import {
  ERROR_STATUS_BY_CODE,
  type ErrorCode,
} from "@tidyshift/domain/schemas/errors";
import type { FastifyReply } from "fastify";
import { getBrowserLanguage } from "../../http/accept-language";
import { ApiError } from "../../http/api-error";
import { sendPage } from "../../http/page-response";
import { getTranslator } from "../../rendering/localization";
import { renderPage } from "../../rendering/templates";

const FORM_ERROR_CODES = [
  "validation_failed",
  "email_unavailable",
  "too_many_codes",
  "too_many_attempts",
  "invalid_code",
  "code_expired",
  "last_owner",
] as const satisfies ErrorCode[];

export type FormErrorCode = (typeof FORM_ERROR_CODES)[number];

interface DeletionForm {
  step: "email" | "code";
  email: string;
  errorCode?: FormErrorCode;
}

/** Rethrows an error for which the form has no message. */
export function toFormErrorCode(error: unknown): FormErrorCode {
  const errorCode = FORM_ERROR_CODES.find(
    (code) => error instanceof ApiError && error.code === code,
  );
  if (errorCode === undefined) {
    throw error;
  }
  return errorCode;
}

export function sendDeletionForm(
  reply: FastifyReply,
  { step, email, errorCode }: DeletionForm,
): FastifyReply {
  const language = getBrowserLanguage(reply.request);
  const t = getTranslator(language);
  return sendPage(
    reply.status(errorCode ? ERROR_STATUS_BY_CODE[errorCode] : 200),
    renderPage("account-deletion-page", {
      language,
      title: t("accountDeletion.title"),
      messages: t("accountDeletion", { returnObjects: true }),
      isCodeStep: step === "code",
      email,
      error: errorCode && t(`accountDeletion.errors.${errorCode}`),
    }),
  );
}

export function sendDeletionResult(
  reply: FastifyReply,
  result: "deleted" | "noAccount",
): FastifyReply {
  const language = getBrowserLanguage(reply.request);
  const t = getTranslator(language);
  return sendPage(
    reply,
    renderPage("notice-page", {
      language,
      title: t(`accountDeletion.${result}.title`),
      explanation: t(`accountDeletion.${result}.explanation`),
    }),
  );
}
