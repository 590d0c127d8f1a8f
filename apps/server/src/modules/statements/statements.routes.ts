import {
  statementExportQuerySchema,
  statementQuerySchema,
  statementSchema,
} from "@tidyshift/domain/schemas/statements";
import { createFileResponseSchema, sendFile } from "../../http/file-response";
import {
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { queueReport } from "../../rendering/document-queues";
import {
  getStatement,
  loadStatementExport,
  renderStatementExport,
} from "./statements.service";

export function registerStatementRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/clients/:id/statement",
    {
      schema: {
        summary: "Get a client's visits of one month, by site",
        params: recordParamsSchema,
        querystring: statementQuerySchema,
        response: { 200: statementSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getStatement(context, request.params.id, request.query.month),
      ),
  );

  router.get(
    "/clients/:id/statement/export",
    {
      schema: {
        summary: "Download a monthly statement in the client's language",
        params: recordParamsSchema,
        querystring: statementExportQuerySchema,
        response: { 200: createFileResponseSchema(["pdf", "xlsx"]) },
      },
    },
    async (request, reply) => {
      const { month, format } = request.query;
      const file = await queueReport(async () => {
        const statementExport = await withCompany(request, (context) =>
          loadStatementExport(context, request.params.id, month),
        );
        return renderStatementExport(statementExport, format);
      });
      return sendFile(reply, file);
    },
  );
}
