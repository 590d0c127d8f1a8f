import { getDefaultFirstName } from "@tidyshift/domain/rules/names";
import {
  MEMBER_ROLES,
  type Profile,
  type UpdateProfileInput,
} from "@tidyshift/domain/schemas/members";
import { requireRecord } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { parsePhoneField } from "../../http/phone-field";
import { recordMemberChanges } from "./member-changes";
import { toProfile } from "./members.mapper";
import {
  findMember,
  lockMembers,
  updateMemberRow,
  type MemberRow,
} from "./members.repository";

/** A first name follows the name until someone sets a different one. */
export function mergeProfile(
  member: MemberRow,
  input: UpdateProfileInput,
  country: string | null,
): Pick<MemberRow, "name" | "firstName" | "phone"> {
  const name = input.name ?? member.name;
  const hasDefaultFirstName =
    member.firstName === getDefaultFirstName(member.name);
  return {
    name,
    firstName:
      input.firstName ??
      (hasDefaultFirstName ? getDefaultFirstName(name) : member.firstName),
    phone:
      input.phone === undefined
        ? member.phone
        : parsePhoneField("phone", input.phone, country),
  };
}

export async function getProfile({
  transaction,
  actor,
}: RequestContext): Promise<Profile> {
  requireRole(actor, MEMBER_ROLES);
  const row = await findMember(transaction, actor.memberId);
  return toProfile(requireRecord(row, "member", actor.memberId));
}

export async function updateProfile(
  context: RequestContext,
  input: UpdateProfileInput,
): Promise<Profile> {
  const { transaction, company, actor } = context;
  requireRole(actor, MEMBER_ROLES);

  const [row] = await lockMembers(transaction, [actor.memberId]);
  const member = requireRecord(row, "member", actor.memberId);
  const updatedMember = await updateMemberRow(
    transaction,
    member.id,
    mergeProfile(member, input, company.country),
  );
  await recordMemberChanges(context, member, updatedMember);
  return toProfile(updatedMember);
}
