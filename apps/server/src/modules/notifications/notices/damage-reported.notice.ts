import type { Localization } from "../../../rendering/localization";
import type { DamageReportedPayload } from "../notification-types";
import type { NoticeContent } from "./notice-content";

const TONE_BY_SEVERITY = {
  low: "neutral",
  medium: "warning",
  high: "danger",
} as const;

export function buildDamageReportedNotice(
  { t, formatDate, formatTime }: Localization,
  report: DamageReportedPayload,
): NoticeContent {
  const { damageReportId, siteName, description, occurredAt } = report;
  const heading = t("damageReported.heading");
  const severity = t(`damageReported.severities.${report.severity}`);

  return {
    title: t("notice.title", { heading, siteName }),
    pushBody: `${t("damageReported.severitySummary", { severity })} · ${description}`,
    email: {
      heading,
      subheading: siteName,
      paragraphs: [t("damageReported.explanation")],
      quotation: description,
      facts: [
        {
          label: t("damageReported.severity"),
          value: severity,
          chipTone: TONE_BY_SEVERITY[report.severity],
        },
        { label: t("notice.date"), value: formatDate(occurredAt, "medium") },
        { label: t("notice.time"), value: formatTime(occurredAt) },
        {
          label: t("damageReported.reporter"),
          value: report.reporterFirstName,
        },
      ],
    },
    clientLink: {
      label: t("damageReported.viewReport"),
      target: { damageReportId },
    },
  };
}
