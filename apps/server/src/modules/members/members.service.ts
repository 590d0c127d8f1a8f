import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import type {
  CreateMemberInput,
  Member,
  MemberQuery,
  UpdateMemberInput,
} from "@tidyshift/domain/schemas/members";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import { lockKey } from "../../db/locks";
import { mapCountedPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import {
  MANAGING_ROLES,
  requireRole,
  selectFinanceFields,
} from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { parsePhoneField } from "../../http/phone-field";
import { recordActivityEvent } from "../activity/activity-events.service";
import { requireEmailAvailable } from "../companies/email-availability";
import { sendInvite } from "../invites/invites.service";
import { listRates } from "../rates/rates.repository";
import { applyRateChange, readRateChange } from "../rates/rates.service";
import { recordMemberChanges } from "./member-changes";
import {
  lockManagedMember,
  requireAuthorityOver,
  requireRemainingOwner,
  resolveFinanceAccess,
} from "./member-permissions";
import { toMember } from "./members.mapper";
import {
  countFutureMemberShifts,
  findMember,
  findMemberDetails,
  findMemberPage,
  insertMember,
  updateMemberRow,
  type MemberRow,
} from "./members.repository";
import { mergeProfile } from "./profile.service";

export async function listMembers(
  context: RequestContext,
  query: MemberQuery,
): Promise<CountedPage<Member>> {
  requireRole(context.actor, MANAGING_ROLES);
  const page = await findMemberPage(context, query);
  return mapCountedPage(page, (row) => toMember(row, context));
}

export async function getMember(
  context: RequestContext,
  memberId: string,
): Promise<Member> {
  const { transaction, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const row = await findMemberDetails(context, memberId);
  return {
    ...toMember(requireRecord(row, "member", memberId), context),
    futureShiftCount: await countFutureMemberShifts(context, memberId),
    ...selectFinanceFields(actor, {
      costHistory: await listRates(transaction, "memberCost", memberId),
    }),
  };
}

export async function createMember(
  context: RequestContext,
  input: CreateMemberInput,
): Promise<Member> {
  const { transaction, company, actor, now } = context;
  requireAuthorityOver(actor, input);
  const costChange = readRateChange(context, "memberCost", input);

  await lockKey(transaction, input.id);
  if (await findMember(transaction, input.id)) {
    return getMember(context, input.id);
  }

  await requireEmailAvailable(context, input.email, "member");
  const member = await insertMember(transaction, {
    id: input.id,
    name: input.name,
    firstName: input.firstName ?? getDefaultFirstName(input.name),
    email: input.email,
    phone: parsePhoneField("phone", input.phone, company.country),
    role: input.role,
    financeAccess: resolveFinanceAccess(input.role, input.financeAccess),
    language: input.language ?? company.defaultLanguage,
    weeklyLimitSeconds: input.weeklyLimitSeconds,
    createdAt: now,
  });
  await recordActivityEvent(context, {
    action: "member.created",
    entityId: member.id,
    details: { name: member.name },
  });
  if (costChange) {
    await applyRateChange(context, member, costChange);
  }
  await sendInvite(context, { type: "member", id: member.id }, member.email);
  return getMember(context, member.id);
}

/** Ends the old address's access and invites the new one. */
async function changeEmail(
  context: RequestContext,
  member: MemberRow,
  email: string,
): Promise<void> {
  await requireRemainingOwner(context, member);
  await requireEmailAvailable(context, email, "member");
  await updateMemberRow(context.transaction, member.id, {
    email,
    authUserId: null,
    joinedAt: null,
  });
  if (member.deactivatedAt === null) {
    await sendInvite(context, { type: "member", id: member.id }, email);
  }
}

export async function updateMember(
  context: RequestContext,
  memberId: string,
  input: UpdateMemberInput,
): Promise<Member> {
  const { transaction, company, actor } = context;
  requireAuthorityOver(actor, input);
  const costChange = readRateChange(context, "memberCost", input);

  const member = await lockManagedMember(context, memberId);
  const role = input.role ?? member.role;
  if (role !== member.role) {
    await requireRemainingOwner(context, member);
  }
  if (input.email !== undefined && input.email !== member.email) {
    await changeEmail(context, member, input.email);
  }

  // An owner's access comes with the role, so it does not carry over to a demotion.
  const wasGranted = member.role === "manager" && member.financeAccess;
  const updatedMember = await updateMemberRow(transaction, memberId, {
    ...mergeProfile(member, input, company.country),
    role,
    financeAccess: resolveFinanceAccess(
      role,
      input.financeAccess ?? wasGranted,
    ),
    language: input.language,
    weeklyLimitSeconds: input.weeklyLimitSeconds,
  });
  await recordMemberChanges(context, member, updatedMember);
  if (costChange) {
    await applyRateChange(context, updatedMember, costChange);
  }
  return getMember(context, memberId);
}
