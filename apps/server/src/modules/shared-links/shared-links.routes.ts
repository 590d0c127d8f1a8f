import { idSchema } from "@tidyshift/domain/schemas/fields";
import { photoQuerySchema } from "@tidyshift/domain/schemas/photos";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { getBrowserLanguage } from "../../http/accept-language";
import { requireRecord } from "../../http/api-error";
import { sendFile } from "../../http/file-response";
import { sendPage } from "../../http/page-response";
import type { RouteDependencies, Router } from "../../http/routing";
import { sendPhoto } from "../photos/photo-files";
import { renderPortalPdf } from "../portal/portal.pdf";
import { registerPageFontRoutes } from "./page-fonts.routes";
import { resolveSharedLink } from "./shared-documents.service";
import { renderSharedPage, renderUnavailablePage } from "./shared-link.page";
import type { SharedLinkRow } from "./shared-links.repository";

const tokenParamsSchema = z.object({ token: z.string() });

function sendUnavailablePage(
  reply: FastifyReply,
  link?: SharedLinkRow,
): FastifyReply {
  const html = link
    ? renderUnavailablePage(link.language, "unfinishedVisit")
    : renderUnavailablePage(getBrowserLanguage(reply.request), "invalidLink");
  return sendPage(reply.status(404), html);
}

export function registerSharedLinkRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  registerPageFontRoutes(router);

  router.get(
    "/shared/:token",
    {
      schema: {
        summary: "Show the read-only page of a visit or a damage report",
        params: tokenParamsSchema,
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      const resolved = await resolveSharedLink(dependencies, token);
      if (resolved?.document === undefined) {
        return sendUnavailablePage(reply, resolved?.link);
      }
      return sendPage(
        reply,
        renderSharedPage(resolved.document, resolved.link, token),
      );
    },
  );

  router.get(
    "/shared/:token/pdf",
    {
      schema: {
        summary: "Download a shared page as PDF",
        params: tokenParamsSchema,
      },
    },
    async (request, reply) => {
      const resolved = await resolveSharedLink(
        dependencies,
        request.params.token,
      );
      if (resolved?.document === undefined) {
        return sendUnavailablePage(reply, resolved?.link);
      }
      return sendFile(
        reply,
        await renderPortalPdf(
          dependencies,
          resolved.document,
          resolved.link.language,
        ),
      );
    },
  );

  router.get(
    "/shared/:token/photos/:photoId",
    {
      schema: {
        summary: "Get a photo of a shared page as JPEG",
        params: tokenParamsSchema.extend({ photoId: idSchema }),
        querystring: photoQuerySchema,
      },
    },
    async (request, reply) => {
      const { token, photoId } = request.params;
      const resolved = await resolveSharedLink(dependencies, token);
      const photo = resolved?.document?.photos.find(({ id }) => id === photoId);
      await sendPhoto(
        reply,
        dependencies.photoStore,
        requireRecord(photo, "photo", photoId),
        request.query.size,
      );
    },
  );
}
