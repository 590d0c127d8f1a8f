import { DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { PushData } from "@tidyshift/domain/schemas/notifications";
import type { PushMessage } from "../../ports/push-sender";
import type { Localization } from "../../rendering/localization";
import { toSingleLine } from "../../rendering/single-line";
import { buildNotice } from "./notices/build-notice";
import type { NoticeMessage } from "./notification-types";

const DEFAULT_TTL_SECONDS = 7 * DAY_SECONDS;
// A code point takes at most 6 bytes in JSON, so a message stays below the push services' 4096 bytes.
const MAX_TITLE_CODE_POINTS = 120;
const MAX_BODY_CODE_POINTS = 300;

function truncateToLine(text: string, maxCodePoints: number): string {
  const line = toSingleLine(text);
  const codePoints = Array.from(line);
  return codePoints.length > maxCodePoints
    ? `${codePoints.slice(0, maxCodePoints - 1).join("")}…`
    : line;
}

function toPushData(
  companyId: string,
  { kind, payload }: NoticeMessage,
): PushData {
  // A member can no longer open a shift that was taken from them.
  const isUnassigned = "change" in payload && payload.change === "unassigned";
  return {
    kind,
    companyId,
    shiftId:
      "shiftId" in payload && !isUnassigned
        ? (payload.shiftId ?? undefined)
        : undefined,
    damageReportId:
      "damageReportId" in payload ? payload.damageReportId : undefined,
    absenceId: "absenceId" in payload ? payload.absenceId : undefined,
  };
}

export function buildPushMessages(
  localization: Localization,
  companyId: string,
  message: NoticeMessage,
  pushTokens: string[],
): PushMessage[] {
  const notice = buildNotice(localization, message);
  return pushTokens.map((pushToken) => ({
    to: pushToken,
    title: truncateToLine(notice.title, MAX_TITLE_CODE_POINTS),
    body: truncateToLine(notice.pushBody, MAX_BODY_CODE_POINTS),
    data: toPushData(companyId, message),
    ttlSeconds: notice.pushTtlSeconds ?? DEFAULT_TTL_SECONDS,
  }));
}
