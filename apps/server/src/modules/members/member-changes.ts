import type { RequestContext } from "../../http/context";
import {
  listChanges,
  recordChanges,
} from "../activity/activity-events.service";
import type { MemberRow } from "./members.repository";

const LOGGED_FIELDS = [
  "name",
  "firstName",
  "email",
  "phone",
  "role",
  "language",
  "weeklyLimitSeconds",
] as const;

export async function recordMemberChanges(
  context: RequestContext,
  before: MemberRow,
  after: MemberRow,
): Promise<void> {
  await recordChanges(
    context,
    "member.updated",
    after,
    listChanges(before, after, LOGGED_FIELDS),
  );
  await recordChanges(
    context,
    "member.finance_access_changed",
    after,
    listChanges(before, after, ["financeAccess"]),
  );
}
