import type {
  Account,
  Membership,
  UpdateAccountInput,
} from "@tidyshift/domain/schemas/account";
import type { UserContext } from "../../http/context";
import { toCompany } from "../companies/companies.mapper";
import {
  listMemberCompanies,
  listPortalCompanies,
  updateUserLanguage,
  type MemberCompanyRow,
  type PortalCompanyRow,
} from "./account.repository";

function toMemberMembership(row: MemberCompanyRow): Membership {
  return {
    companyId: row.id,
    role: row.role,
    memberId: row.memberId,
    name: row.memberName,
    firstName: row.firstName,
    financeAccess: row.financeAccess,
    company: toCompany(row),
  };
}

function toPortalMembership(row: PortalCompanyRow): Membership {
  return {
    companyId: row.id,
    role: "client",
    name: row.clientName,
    financeAccess: false,
    company: toCompany(row),
  };
}

export async function getAccount({
  transaction,
  user,
}: UserContext): Promise<Account> {
  const memberCompanies = await listMemberCompanies(transaction, user.id);
  const portalCompanies = await listPortalCompanies(transaction, user.id);
  return {
    id: user.id,
    email: user.email,
    language: user.language,
    memberships: [
      ...memberCompanies.map(toMemberMembership),
      ...portalCompanies.map(toPortalMembership),
    ],
  };
}

export async function updateAccount(
  context: UserContext,
  input: UpdateAccountInput,
): Promise<Account> {
  const language = input.language ?? context.user.language;
  await updateUserLanguage(context.transaction, context.user.id, language);
  return getAccount({ ...context, user: { ...context.user, language } });
}
