import {
  geocodeQuerySchema,
  geocodeResultSchema,
} from "@tidyshift/domain/schemas/geocoding";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";

export function registerGeocodingRoutes(
  router: Router,
  { withCompany, geocoder }: RouteDependencies,
): void {
  router.get(
    "/geocode",
    {
      schema: {
        summary: "Find the position of an address",
        params: companyParamsSchema,
        querystring: geocodeQuerySchema,
        response: { 200: geocodeResultSchema },
      },
    },
    async (request) => {
      // The geocoder takes its own connection, so the request's transaction ends first.
      await withCompany(request, ({ actor }) =>
        requireRole(actor, MANAGING_ROLES),
      );
      return geocoder.geocode(request.query.address);
    },
  );
}
