import type { FastifyRequest } from "fastify";
import { enterCompanyScope, type Transaction } from "../db/database";
import type { Dependencies } from "../dependencies";
import { findSessionUser } from "../modules/auth/sessions.repository";
import { findCompanyAccess } from "../modules/companies/company-access.repository";
import { ApiError, createNotFoundError } from "./api-error";
import { requireAccessClaims } from "./authentication";
import type { Actor, RequestContext, UserContext } from "./context";

type CompanyRequest = FastifyRequest<{ Params: { companyId: string } }>;
type Work<Context, Result> = (context: Context) => Result | Promise<Result>;

/** Each function runs `work` as the request's one transaction, which commits before the response is sent. */
export interface RequestTransactions {
  withUser: <Result>(
    request: FastifyRequest,
    work: Work<UserContext, Result>,
  ) => Promise<Result>;
  /** Answers 404 unless the user is an active member or a portal contact of the company in the URL. */
  withCompany: <Result>(
    request: CompanyRequest,
    work: Work<RequestContext, Result>,
  ) => Promise<Result>;
  /** Like `withCompany`, but admits a deactivated member, whose phone may still hold queued events. */
  withCompanyForSync: <Result>(
    request: CompanyRequest,
    work: Work<RequestContext, Result>,
  ) => Promise<Result>;
}

function isDeactivated(actor: Actor): boolean {
  return actor.role !== "client" && actor.deactivatedAt !== null;
}

async function loadUserContext(
  transaction: Transaction,
  request: FastifyRequest,
  now: Date,
): Promise<UserContext> {
  const { sessionId } = requireAccessClaims(request);
  const user = await findSessionUser(transaction, sessionId);
  if (user === undefined) {
    throw new ApiError(
      "unauthenticated",
      "The session of this access token has been revoked",
    );
  }
  return { transaction, now, user, sessionId };
}

/** Reads role and finance access from the database, so that a change applies to the next request. */
export async function loadRequestContext(
  { transaction, now, user }: Omit<UserContext, "sessionId">,
  companyId: string,
): Promise<RequestContext> {
  await enterCompanyScope(transaction, companyId);
  const access = await findCompanyAccess(transaction, companyId, user.id);
  if (access === undefined) {
    throw createNotFoundError("company", companyId);
  }
  return {
    transaction,
    now,
    user,
    company: access.company,
    actor: access.actor,
  };
}

export function createRequestTransactions({
  database,
  clock,
}: Dependencies): RequestTransactions {
  function withUser<Result>(
    request: FastifyRequest,
    work: Work<UserContext, Result>,
  ): Promise<Result> {
    return database
      .transaction()
      .execute(async (transaction) =>
        work(await loadUserContext(transaction, request, clock.now())),
      );
  }

  function withCompanyForSync<Result>(
    request: CompanyRequest,
    work: Work<RequestContext, Result>,
  ): Promise<Result> {
    return withUser(request, async (userContext) =>
      work(await loadRequestContext(userContext, request.params.companyId)),
    );
  }

  function withCompany<Result>(
    request: CompanyRequest,
    work: Work<RequestContext, Result>,
  ): Promise<Result> {
    return withCompanyForSync(request, (context) => {
      if (isDeactivated(context.actor)) {
        throw createNotFoundError("company", context.company.id);
      }
      return work(context);
    });
  }

  return { withUser, withCompany, withCompanyForSync };
}
