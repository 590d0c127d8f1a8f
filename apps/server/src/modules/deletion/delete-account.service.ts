import { matchesConfirmation } from "@tidyshift/domain/rules/confirmation";
import type { DeletionBlockers } from "@tidyshift/domain/schemas/deletion";
import { enterCompanyScope } from "../../db/database";
import { ApiError } from "../../http/api-error";
import type { RequestContext, UserContext } from "../../http/context";
import {
  listMemberCompanies,
  listPortalCompanies,
} from "../account/account.repository";
import {
  recordActivityEvent,
  recordChanges,
} from "../activity/activity-events.service";
import { deleteUsers, lockUsers } from "../auth/users.repository";
import { updateClientRow } from "../clients/clients.repository";
import { findCompanyAccess } from "../companies/company-access.repository";
import { requireRemainingOwner } from "../members/member-permissions";
import {
  listJoinedOwnerIds,
  updateMemberRow,
} from "../members/members.repository";
import { unassignFromFutureShifts } from "../shifts/future-shifts.service";
import { lockSchedule } from "../shifts/schedule-lock";

type AccountContext = Omit<UserContext, "sessionId">;

/** One context per membership, by company id. The caller enters each company's scope. */
async function listMembershipContexts(
  userContext: AccountContext,
): Promise<RequestContext[]> {
  const { transaction, now, user } = userContext;
  const companies = [
    ...(await listMemberCompanies(transaction, user.id)),
    ...(await listPortalCompanies(transaction, user.id)),
  ];
  const companyIds = companies.map(({ id }) => id).sort();
  const contexts: RequestContext[] = [];
  for (const companyId of companyIds) {
    const access = await findCompanyAccess(transaction, companyId, user.id);
    if (access !== undefined) {
      contexts.push({ transaction, now, user, ...access });
    }
  }
  return contexts;
}

export async function getDeletionBlockers(
  userContext: AccountContext,
): Promise<DeletionBlockers> {
  const soleOwnedCompanies = [];
  for (const { transaction, company, actor } of await listMembershipContexts(
    userContext,
  )) {
    await enterCompanyScope(transaction, company.id);
    const ownerIds = await listJoinedOwnerIds(transaction);
    if (actor.role === "owner" && ownerIds.length === 1) {
      soleOwnedCompanies.push({ id: company.id, name: company.name });
    }
  }
  return { soleOwnedCompanies };
}

/** The member and their working-time records stay with the employer. */
async function endMembership(
  context: RequestContext,
  memberId: string,
): Promise<void> {
  const member = await updateMemberRow(context.transaction, memberId, {
    deactivatedAt: context.now,
  });
  await requireRemainingOwner(context, member);
  await recordActivityEvent(context, {
    action: "member.account_deleted",
    entityId: memberId,
    details: { name: member.name },
  });
  await unassignFromFutureShifts(context, memberId);
}

async function endPortalAccess(
  context: RequestContext,
  clientIds: string[],
): Promise<void> {
  for (const clientId of clientIds) {
    const client = await updateClientRow(context.transaction, clientId, {
      portalEnabled: false,
    });
    await recordChanges(context, "client.updated", client, [
      { field: "portalEnabled", before: true, after: false },
    ]);
  }
}

export async function deleteAccount(
  userContext: AccountContext,
  confirmationEmail: string,
): Promise<void> {
  const { transaction, user } = userContext;
  if (!matchesConfirmation(confirmationEmail, user.email)) {
    throw new ApiError(
      "confirmation_mismatch",
      "confirmationEmail must be the account's email address",
    );
  }

  await lockUsers(transaction, [user.id]);
  const contexts = await listMembershipContexts(userContext);
  // Deleting the user locks their members, and a schedule is locked before any member.
  for (const context of contexts) {
    await lockSchedule(context);
  }
  // This comes first, because a company's scope has no access to accounts.
  await deleteUsers(transaction, [user.id]);

  for (const context of contexts) {
    await enterCompanyScope(transaction, context.company.id);
    if (context.actor.role === "client") {
      await endPortalAccess(context, context.actor.clientIds);
    } else {
      await endMembership(context, context.actor.memberId);
    }
  }
}
