import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import type {
  CreateMemberInput,
  Member,
} from "@tidyshift/domain/schemas/members";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import { lockKey } from "../../db/locks";
import { mapPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { parsePhoneField } from "../../http/phone-field";
import { recordActivityEvent } from "../activity/activity-events.service";
import { requireEmailAvailable } from "../companies/email-availability";
import { sendInvite } from "../invites/invites.service";
import { toMember } from "./members.mapper";
import { findMember, findMemberPage, insertMember } from "./members.repository";

export async function listMembers(
  context: RequestContext,
  query: SearchQuery,
): Promise<Page<Member>> {
  requireRole(context.actor, MANAGING_ROLES);
  return mapPage(await findMemberPage(context.transaction, query), toMember);
}

export async function getMember(
  context: RequestContext,
  memberId: string,
): Promise<Member> {
  requireRole(context.actor, MANAGING_ROLES);
  return toMember(
    requireRecord(
      await findMember(context.transaction, memberId),
      "member",
      memberId,
    ),
  );
}

export async function createMember(
  context: RequestContext,
  input: CreateMemberInput,
): Promise<Member> {
  const { transaction, company, actor, now } = context;
  requireRole(
    actor,
    input.role === "cleaner" && !input.financeAccess
      ? MANAGING_ROLES
      : ["owner"],
  );

  await lockKey(transaction, input.id);
  const existingMember = await findMember(transaction, input.id);
  if (existingMember) {
    return toMember(existingMember);
  }

  await requireEmailAvailable(context, input.email, "member");
  const member = await insertMember(transaction, {
    id: input.id,
    name: input.name,
    firstName: input.firstName ?? getDefaultFirstName(input.name),
    email: input.email,
    phone: parsePhoneField("phone", input.phone, company.country),
    role: input.role,
    financeAccess:
      input.role === "manager"
        ? (input.financeAccess ?? false)
        : input.role === "owner",
    language: input.language ?? company.defaultLanguage,
    createdAt: now,
  });
  await recordActivityEvent(context, {
    action: "member.created",
    entityId: member.id,
    details: { name: member.name },
  });
  await sendInvite(context, { type: "member", id: member.id }, member.email);
  return toMember(member);
}
