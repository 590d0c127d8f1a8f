import { getInviteState } from "@tidyshift/domain/rules/invite-state";
import type { Member, Profile } from "@tidyshift/domain/schemas/members";
import { selectFinanceFields } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import type { MemberDetailRow, MemberRow } from "./members.repository";

export function toProfile(row: MemberRow): Profile {
  return {
    id: row.id,
    name: row.name,
    firstName: row.firstName,
    email: row.email,
    phone: row.phone,
    role: row.role,
  };
}

export function toMember(
  row: MemberDetailRow,
  { actor, now }: RequestContext,
): Member {
  return {
    ...toProfile(row),
    financeAccess: row.financeAccess,
    active: row.deactivatedAt === null,
    language: row.language,
    weeklyLimitSeconds: row.weeklyLimitSeconds,
    authUserId: row.authUserId,
    joinedAt: row.joinedAt?.toISOString() ?? null,
    ...getInviteState(row.authUserId, row.invitedAt, now),
    ...selectFinanceFields(actor, { hourlyCost: row.hourlyCost }),
  };
}
