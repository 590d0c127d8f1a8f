import type { Localization } from "../../../rendering/localization";
import type {
  ShiftChangedPayload,
  ShiftNoticePayload,
} from "../notification-types";
import type { NoticeContent } from "./notice-content";

export function buildShiftNotice(
  { t, formatDate, formatTimeRange }: Localization,
  change: "assigned" | ShiftChangedPayload["change"],
  { siteName, start, end, shiftCount }: ShiftNoticePayload,
): NoticeContent {
  const heading = t(`shiftNotice.${change}`, { count: shiftCount });
  const timeRange = formatTimeRange(start, end);
  const dateAndTime = `${formatDate(start, "short")} · ${timeRange}`;
  const facts = [
    { label: t("shiftNotice.site"), value: siteName },
    { label: t("notice.date"), value: formatDate(start, "medium") },
    { label: t("notice.time"), value: timeRange },
  ];

  if (shiftCount === 1) {
    return {
      title: t("notice.title", { heading, siteName }),
      pushBody: dateAndTime,
      email: { heading, paragraphs: [t("shiftNotice.explanation")], facts },
    };
  }
  // The title names no site, because the other shifts may be at other sites.
  return {
    title: heading,
    pushBody: t("shiftNotice.firstShiftSummary", {
      details: `${dateAndTime} · ${siteName}`,
    }),
    email: {
      heading,
      paragraphs: [
        t("shiftNotice.explanation"),
        t("shiftNotice.firstShiftIntroduction"),
      ],
      facts,
    },
  };
}
