import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Localization } from "../../../rendering/localization";
import type { LateClockInPayload } from "../notification-types";
import type { NoticeContent } from "./notice-content";

const PUSH_TTL_SECONDS = 2 * HOUR_SECONDS;

export function buildLateClockInNotice(
  { t, formatDate, formatTime, formatList }: Localization,
  { siteName, start, cleanerNames }: LateClockInPayload,
): NoticeContent {
  const heading = t("lateClockIn.heading");
  const time = formatTime(start);
  const cleaners = formatList(cleanerNames) || t("lateClockIn.nobody");

  return {
    title: t("notice.title", { heading, siteName }),
    pushBody: t("lateClockIn.summary", { time, cleaners }),
    pushTtlSeconds: PUSH_TTL_SECONDS,
    email: {
      heading,
      subheading: siteName,
      paragraphs: [t("lateClockIn.explanation")],
      facts: [
        { label: t("notice.date"), value: formatDate(start, "medium") },
        { label: t("lateClockIn.plannedStart"), value: time },
        { label: t("lateClockIn.assigned"), value: cleaners },
      ],
    },
  };
}
