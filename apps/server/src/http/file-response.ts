import type { Readable } from "node:stream";
import { normalizeSearchText } from "@tidyshift/domain/rules/names";
import type { FastifyReply } from "fastify";
import { z } from "zod";

const CONTENT_TYPES = {
  csv: "text/csv; charset=utf-8",
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  zip: "application/zip",
};

/** File systems allow 255 bytes, and a letter takes up to 3 in all but historic scripts. */
const MAX_BASE_NAME_LENGTH = 80;

type FileFormat = keyof typeof CONTENT_TYPES;

export interface DownloadFile<Content = Buffer> {
  /** Any text, without the extension. Only its letters and digits reach the file name. */
  baseName: string;
  format: FileFormat;
  content: Content;
}

/** Describes a download in a route's `response`. */
export function createFileResponseSchema(formats: readonly FileFormat[]): {
  description: string;
  content: Record<string, { schema: z.ZodUnknown }>;
} {
  const schema = z.unknown().meta({ type: "string", format: "binary" });
  return {
    description: "A file to download",
    content: Object.fromEntries(
      formats.map((format) => [CONTENT_TYPES[format], { schema }]),
    ),
  };
}

/** RFC 6266: `filename*` holds the UTF-8 name and `filename` an ASCII one for older clients. */
function buildContentDisposition({
  baseName,
  format,
}: DownloadFile<unknown>): string {
  const words = baseName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["Tidyshift"];
  const characters = Array.from(words.join("-")).slice(0, MAX_BASE_NAME_LENGTH);
  const fileName = `${characters.join("")}.${format}`;
  const asciiFileName = normalizeSearchText(fileName).replace(/[^\w.-]/g, "_");
  return `attachment; filename="${asciiFileName}"; filename*=UTF-8''${encodeURIComponent(fileName)}`;
}

export function sendFile(
  reply: FastifyReply,
  file: DownloadFile<Buffer | Readable>,
): FastifyReply {
  return reply
    .type(CONTENT_TYPES[file.format])
    .header("content-disposition", buildContentDisposition(file))
    .send(file.content);
}
