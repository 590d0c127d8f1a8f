import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { ImportStatus } from "@tidyshift/domain/schemas/imports";
import { sql, type SelectQueryBuilder } from "kysely";
import type { DB } from "../../db/schema.generated";
import type { RequestContext } from "../../http/context";
import type { AddressedInvite } from "../invites/invites.service";
import type { Recipient } from "../notifications/notification-types";

interface DeferredInvite extends AddressedInvite {
  name: string;
}

/** Only an owner invites owners and managers. */
function selectDeferredInvites({
  transaction,
  actor,
}: RequestContext): SelectQueryBuilder<DB, "invite", object> {
  const invites = transaction
    .selectFrom("invite")
    .where("isDeferred", "=", true);
  return actor.role === "owner"
    ? invites
    : invites.where(
        sql<boolean>`(member_id IS NULL OR (SELECT role FROM member WHERE id = invite.member_id) = 'cleaner')`,
      );
}

export function lockDeferredInvites(
  context: RequestContext,
): Promise<DeferredInvite[]> {
  return selectDeferredInvites(context)
    .select([
      "email",
      "id as inviteId",
      sql<Recipient>`json_build_object(
        'type', CASE WHEN member_id IS NULL THEN 'client' ELSE 'member' END,
        'id', coalesce(member_id, client_id)
      )`.as("invitee"),
      sql<string>`coalesce(
        (SELECT name FROM member WHERE id = invite.member_id),
        (SELECT name FROM client WHERE id = invite.client_id)
      )`.as("name"),
    ])
    .orderBy("invite.id")
    .forUpdate()
    .execute();
}

export function findImportStatus(
  context: RequestContext,
): Promise<ImportStatus> {
  const today = toLocalDate(context.now, context.company.timezone);
  return selectDeferredInvites(context)
    .select([
      sql<number>`count(*)::integer`.as("deferredInviteCount"),
      sql<number>`(SELECT count(*)::integer FROM site WHERE NOT archived)`.as(
        "siteCount",
      ),
      sql<number>`(SELECT count(*)::integer FROM site WHERE NOT archived AND lat IS NULL)`.as(
        "missingPinCount",
      ),
      sql<number>`(SELECT count(*)::integer FROM member WHERE deactivated_at IS NULL)`.as(
        "memberCount",
      ),
      sql<number>`(
        SELECT count(*)::integer FROM recurrence WHERE least(until_date, canceled_from - 1) >= greatest(start_date, ${today})
      )`.as("seriesCount"),
    ])
    .executeTakeFirstOrThrow();
}
