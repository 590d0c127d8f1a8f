// Links that let an owner do one thing in a browser, where they are not signed in.
import { z } from "zod";
import { enterCompanyScope } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { findCompanyAccess } from "../companies/company-access.repository";
import { signToken, verifyToken, type TokenKind } from "./signed-token";
import { findUser } from "./users.repository";

export interface OwnerLinkKind extends TokenKind {
  path: string;
}

// A truncated link gets the same page as an expired one.
export const ownerLinkQuerySchema = z.object({ token: z.string().default("") });

export async function createOwnerLinkUrl(
  { authKeys, publicUrl }: Dependencies,
  { actor, user, company, now }: RequestContext,
  kind: OwnerLinkKind,
): Promise<string> {
  requireRole(actor, ["owner"]);
  const token = await signToken(
    authKeys,
    kind,
    { sub: user.id, companyId: company.id },
    now,
  );
  return `${publicUrl}${kind.path}?token=${token}`;
}

/** Runs `work` as the link's user. Returns undefined without running it if `token` is invalid or the user is no longer an active owner. */
export async function withOwnerLink<Result>(
  { database, authKeys, clock }: Dependencies,
  kind: OwnerLinkKind,
  token: string,
  work: (context: RequestContext) => Result | Promise<Result>,
): Promise<Result | undefined> {
  const now = clock.now();
  const claims = await verifyToken<"sub" | "companyId">(
    authKeys,
    kind,
    token,
    now,
  );
  if (claims === null) {
    return undefined;
  }
  return database.transaction().execute(async (transaction) => {
    const user = await findUser(transaction, claims.sub);
    await enterCompanyScope(transaction, claims.companyId);
    const access = await findCompanyAccess(
      transaction,
      claims.companyId,
      claims.sub,
    );
    if (
      user === undefined ||
      access?.actor.role !== "owner" ||
      access.actor.deactivatedAt !== null
    ) {
      return undefined;
    }
    return work({ transaction, now, user, ...access });
  });
}
