import {
  accountSchema,
  updateAccountSchema,
} from "@tidyshift/domain/schemas/account";
import type { RouteDependencies, Router } from "../../http/routing";
import { getAccount, updateAccount } from "./account.service";

export function registerAccountRoutes(
  router: Router,
  { withUser }: RouteDependencies,
): void {
  router.get(
    "/me",
    {
      schema: {
        summary: "Get the signed-in user and their memberships",
        response: { 200: accountSchema },
      },
    },
    (request) => withUser(request, getAccount),
  );

  router.patch(
    "/me",
    {
      schema: {
        summary: "Change the signed-in user's preferences",
        body: updateAccountSchema,
        response: { 200: accountSchema },
      },
    },
    (request) =>
      withUser(request, (context) => updateAccount(context, request.body)),
  );
}
