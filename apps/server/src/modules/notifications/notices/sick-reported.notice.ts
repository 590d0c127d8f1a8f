import type { Localization } from "../../../rendering/localization";
import type { SickReportedPayload } from "../notification-types";
import type { NoticeContent } from "./notice-content";

export function buildSickReportedNotice(
  { t, formatDateRange }: Localization,
  { memberName, from, to, uncoveredShiftCount }: SickReportedPayload,
): NoticeContent {
  const dates = formatDateRange({ from, to });
  const needsCover = uncoveredShiftCount > 0;
  const shifts = needsCover
    ? t("sickReported.uncovered", { count: uncoveredShiftCount })
    : t("sickReported.noShifts");

  return {
    title: t("sickReported.title", { memberName }),
    pushBody: `${dates} · ${shifts}`,
    email: {
      heading: t("sickReported.heading"),
      subheading: memberName,
      paragraphs: needsCover ? [t("sickReported.explanation")] : [],
      facts: [
        { label: t("notice.date"), value: dates },
        { label: t("sickReported.shifts"), value: shifts },
      ],
    },
  };
}
