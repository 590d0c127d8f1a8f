import type { Language } from "@tidyshift/domain/languages";
import type { MemberRole } from "@tidyshift/domain/schemas/members";
import { enterCompanyScope, type Transaction } from "../db/database";
import type { Dependencies } from "../dependencies";
import {
  findCompany,
  type CompanyRow,
} from "../modules/companies/companies.repository";

export interface User {
  id: string;
  email: string;
  language: Language;
}

export interface MemberActor {
  role: MemberRole;
  memberId: string;
  name: string;
  financeAccess: boolean;
  /** Non-null only on the routes that accept a deactivated member's queued events. */
  deactivatedAt: Date | null;
}

export interface ClientActor {
  role: "client";
  /** One contact may have portal access for several clients of a company. */
  clientIds: string[];
  financeAccess: false;
}

export type Actor = MemberActor | ClientActor;

/** A signed-in user's request outside any company. Its transaction is not bound by row-level security. */
export interface UserContext {
  transaction: Transaction;
  now: Date;
  user: User;
  sessionId: string;
}

/** Work within one company. Its transaction sees only that company's rows. `actor` is null in a scheduled job. */
export interface CompanyContext {
  transaction: Transaction;
  now: Date;
  company: CompanyRow;
  actor: Actor | null;
}

export interface RequestContext extends CompanyContext {
  user: User;
  actor: Actor;
}

/** Runs `work` in one transaction without an actor. Returns undefined without running it if the company is deleted. */
export async function withSystemContext<Result>(
  { database, clock }: Pick<Dependencies, "database" | "clock">,
  companyId: string,
  work: (context: CompanyContext) => Promise<Result>,
): Promise<Result | undefined> {
  return database.transaction().execute(async (transaction) => {
    await enterCompanyScope(transaction, companyId);
    const company = await findCompany(transaction, companyId);
    return (
      company && work({ transaction, now: clock.now(), company, actor: null })
    );
  });
}
