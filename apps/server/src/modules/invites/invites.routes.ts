import { acceptInviteSchema } from "@tidyshift/domain/schemas/auth";
import { getBrowserLanguage } from "../../http/accept-language";
import { sendPage } from "../../http/page-response";
import type { RouteDependencies, Router } from "../../http/routing";
import { hashSecret } from "../auth/auth-keys";
import { renderInvalidInvitePage, renderInvitePage } from "./invite.page";
import { findLiveInvite } from "./invites.repository";

export function registerInviteRoutes(
  router: Router,
  { database, authKeys, clock }: RouteDependencies,
): void {
  // Mail scanners follow links, so this page changes nothing. Only the app's POST redeems the code.
  router.get(
    "/invite/:inviteCode",
    {
      schema: {
        summary: "Show the page that opens an invite in the app",
        params: acceptInviteSchema,
      },
    },
    async (request, reply) => {
      const { inviteCode } = request.params;
      const invite = await findLiveInvite(
        database,
        hashSecret(authKeys, inviteCode),
        clock.now(),
      );
      if (invite === undefined) {
        return sendPage(
          reply.status(404),
          renderInvalidInvitePage(getBrowserLanguage(request)),
        );
      }
      return sendPage(reply, renderInvitePage(invite, inviteCode));
    },
  );
}
