import type { Member } from "@tidyshift/domain/schemas/members";
import type { MemberRow } from "./members.repository";

export function toMember(row: MemberRow): Member {
  return {
    id: row.id,
    name: row.name,
    firstName: row.firstName,
    email: row.email,
    phone: row.phone,
    role: row.role,
    financeAccess: row.financeAccess,
    active: row.deactivatedAt === null,
    language: row.language,
    joinedAt: row.joinedAt?.toISOString() ?? null,
  };
}
