import {
  DEFAULT_LANGUAGE,
  isLanguage,
  type Language,
} from "@tidyshift/domain/languages";
import type { FastifyRequest } from "fastify";

/** Returns the first supported language of the Accept-Language header, which browsers send in order of preference. */
export function getBrowserLanguage(request: FastifyRequest): Language {
  const languageTags = (request.headers["accept-language"] ?? "").split(",");
  return (
    languageTags.map((tag) => tag.trim().split(/[-;]/)[0]).find(isLanguage) ??
    DEFAULT_LANGUAGE
  );
}
