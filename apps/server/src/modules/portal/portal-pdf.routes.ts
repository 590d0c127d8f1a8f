import { pdfQuerySchema } from "@tidyshift/domain/schemas/portal";
import type { RequestContext } from "../../http/context";
import { createFileResponseSchema, sendFile } from "../../http/file-response";
import {
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { loadPortalDocument, type PortalRecord } from "./portal-document";
import { renderPortalPdf } from "./portal.pdf";
import { getPortalDamageReport, getPortalVisit } from "./portal.service";

interface PdfRoute {
  path: string;
  summary: string;
  getRecord: (context: RequestContext, id: string) => Promise<PortalRecord>;
}

const PDF_ROUTES: PdfRoute[] = [
  {
    path: "/portal/visits/:id/pdf",
    summary:
      "Download a completed visit as PDF; also open to owners and managers",
    getRecord: async (context, id) => ({
      visit: await getPortalVisit(context, id),
    }),
  },
  {
    path: "/portal/damage-reports/:id/pdf",
    summary:
      "Download a damage report as PDF; also open to owners and managers",
    getRecord: async (context, id) => ({
      damageReport: await getPortalDamageReport(context, id),
    }),
  },
];

export function registerPdfRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  for (const { path, summary, getRecord } of PDF_ROUTES) {
    router.get(
      path,
      {
        schema: {
          summary,
          params: recordParamsSchema,
          querystring: pdfQuerySchema,
          response: { 200: createFileResponseSchema(["pdf"]) },
        },
      },
      async (request, reply) => {
        const { document, language } = await dependencies.withCompany(
          request,
          async (context) => {
            const record = await getRecord(context, request.params.id);
            return {
              document: await loadPortalDocument(context, record),
              language: request.query.language ?? context.user.language,
            };
          },
        );
        return sendFile(
          reply,
          await renderPortalPdf(dependencies, document, language),
        );
      },
    );
  }
}
