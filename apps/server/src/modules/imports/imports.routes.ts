import { MAX_IMPORT_BYTES } from "@tidyshift/domain/limits";
import {
  IMPORT_KINDS,
  importQuerySchema,
  importResultSchema,
  importStatusSchema,
} from "@tidyshift/domain/schemas/imports";
import { z } from "zod";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { createFileResponseSchema, sendFile } from "../../http/file-response";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { getImportStatus, sendDeferredInvites } from "./import-status.service";
import { buildImportTemplate } from "./import-template";
import { prepareImport, runImport } from "./imports.service";

const UPLOAD_CONTENT_TYPES = [
  "text/csv",
  "text/tab-separated-values",
  "text/plain",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  // Windows gives CSV files this type.
  "application/vnd.ms-excel",
  "application/octet-stream",
];

const importParamsSchema = companyParamsSchema.extend({
  kind: z.enum(IMPORT_KINDS),
});

const fileBytesSchema = z
  .custom<Buffer>(
    (body) => Buffer.isBuffer(body),
    "must be the bytes of a CSV or XLSX file",
  )
  .meta({ type: "string", format: "binary" });

/** Returns the part of the context that outlives its transaction. */
function authorizeImport({
  user,
  company,
  actor,
}: RequestContext): Pick<RequestContext, "user" | "company" | "actor"> {
  requireRole(actor, MANAGING_ROLES);
  return { user, company, actor };
}

function registerUploadRoute(
  router: Router,
  { withCompany, geocoder }: RouteDependencies,
): void {
  router.removeAllContentTypeParsers();
  router.addContentTypeParser(
    UPLOAD_CONTENT_TYPES,
    { parseAs: "buffer" },
    (_request, body, done) => done(null, body),
  );

  router.post(
    "/imports/:kind",
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary:
          "Import a CSV or XLSX file, whole or not at all, or preview it",
        consumes: UPLOAD_CONTENT_TYPES,
        params: importParamsSchema,
        querystring: importQuerySchema,
        body: fileBytesSchema,
        response: { 200: importResultSchema },
      },
    },
    async (request) => {
      const { params, query, body } = request;
      const requester = await withCompany(request, authorizeImport);
      const preparedImport = await prepareImport(requester, geocoder, {
        ...query,
        kind: params.kind,
        content: body,
      });
      return withCompany(request, (context) =>
        runImport(context, preparedImport, query.dryRun),
      );
    },
  );
}

export function registerImportRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { withCompany } = dependencies;

  // A nested scope keeps the upload's body parser from applying to other routes.
  void router.register((scope, _options, done) => {
    registerUploadRoute(scope, dependencies);
    done();
  });

  router.get(
    "/imports/:kind/template",
    {
      schema: {
        summary: "Download an XLSX template in the user's language",
        params: importParamsSchema,
        response: { 200: createFileResponseSchema(["xlsx"]) },
      },
    },
    async (request, reply) => {
      const requester = await withCompany(request, authorizeImport);
      return sendFile(
        reply,
        await buildImportTemplate(requester, request.params.kind),
      );
    },
  );

  router.get(
    "/imports/status",
    {
      schema: {
        summary:
          "Count the company's records, sites without a pin and unsent invites",
        params: companyParamsSchema,
        response: { 200: importStatusSchema },
      },
    },
    (request) => withCompany(request, getImportStatus),
  );

  router.post(
    "/imports/invites/send",
    {
      schema: {
        summary: "Email the invites that imports have deferred",
        params: companyParamsSchema,
        response: { 200: z.object({ sentCount: z.int() }) },
      },
    },
    (request) => withCompany(request, sendDeferredInvites),
  );
}
