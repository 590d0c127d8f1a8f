import { createFileResponseSchema, sendFile } from "../../http/file-response";
import type { RouteDependencies, Router } from "../../http/routing";
import { sendOwnerLinkPage } from "../auth/owner-link.page";
import { ownerLinkQuerySchema, withOwnerLink } from "../auth/owner-links";
import { EXPORT_LINK, startExport } from "./data-export.service";
import { createExportArchive } from "./export-archive";

export function registerDataExportDownloadRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  router.get(
    EXPORT_LINK.path,
    {
      // A HEAD request would build the whole archive and discard it.
      exposeHeadRoute: false,
      schema: {
        summary: "Download all of a company's data and photos",
        querystring: ownerLinkQuerySchema,
        response: { 200: createFileResponseSchema(["zip"]) },
      },
    },
    async (request, reply) => {
      const exportRequest = await withOwnerLink(
        dependencies,
        EXPORT_LINK,
        request.query.token,
        startExport,
      );
      if (exportRequest === undefined) {
        return sendOwnerLinkPage(reply, "invalidLink");
      }
      return sendFile(reply, {
        baseName: exportRequest.baseName,
        format: "zip",
        content: createExportArchive(dependencies, exportRequest),
      });
    },
  );
}
