import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { withSystemContext } from "../../http/context";
import { hashSecret } from "../auth/auth-keys";
import {
  loadPortalDocument,
  type PortalDocument,
  type PortalRecord,
} from "../portal/portal-document";
import {
  findPortalDamageReport,
  findPortalVisit,
} from "../portal/portal.service";
import {
  findLiveSharedLink,
  type SharedLinkRow,
} from "./shared-links.repository";

interface ResolvedLink {
  link: SharedLinkRow;
  /** Undefined while the link's shift is not completed: a later clock-in reopens it. */
  document?: PortalDocument;
}

async function findLinkedRecord(
  transaction: Transaction,
  { target, clientId }: SharedLinkRow,
): Promise<PortalRecord | undefined> {
  if ("shiftId" in target) {
    const visit = await findPortalVisit(transaction, target.shiftId, [
      clientId,
    ]);
    return visit && { visit };
  }
  const damageReport = await findPortalDamageReport(
    transaction,
    target.damageReportId,
    [clientId],
  );
  return damageReport && { damageReport };
}

/** Returns undefined if `token` is unknown, expired or revoked, or if its company is deleted. */
export async function resolveSharedLink(
  dependencies: Dependencies,
  token: string,
): Promise<ResolvedLink | undefined> {
  const { database, authKeys, clock } = dependencies;
  const link = await findLiveSharedLink(
    database,
    hashSecret(authKeys, token),
    clock.now(),
  );
  if (link === undefined) {
    return undefined;
  }
  return withSystemContext(dependencies, link.companyId, async (context) => {
    const record = await findLinkedRecord(context.transaction, link);
    return {
      link,
      document: record && (await loadPortalDocument(context, record)),
    };
  });
}
