import { z } from "zod";
import { checkConnection } from "../../db/database";
import { ApiError } from "../../http/api-error";
import type { RouteDependencies, Router } from "../../http/routing";

export function registerHealthRoutes(
  router: Router,
  { database }: RouteDependencies,
): void {
  router.get(
    "/health",
    {
      schema: {
        summary: "Check that PostgreSQL answers",
        response: { 200: z.object({ status: z.string() }) },
      },
      config: { rateLimit: false },
      logLevel: "warn",
    },
    async () => {
      await checkConnection(database).catch(() => {
        throw new ApiError("service_unavailable", "PostgreSQL does not answer");
      });
      return { status: "ok" };
    },
  );
}
