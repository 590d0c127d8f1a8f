import {
  profileSchema,
  updateProfileSchema,
} from "@tidyshift/domain/schemas/members";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { getProfile, updateProfile } from "./profile.service";

export function registerProfileRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/profile",
    {
      schema: {
        summary: "Get the caller's own member profile",
        params: companyParamsSchema,
        response: { 200: profileSchema },
      },
    },
    (request) => withCompany(request, getProfile),
  );

  router.patch(
    "/profile",
    {
      schema: {
        summary: "Change the caller's own name or phone",
        params: companyParamsSchema,
        body: updateProfileSchema,
        response: { 200: profileSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => updateProfile(context, request.body)),
  );
}
