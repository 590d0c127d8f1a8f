import { formatDuration } from "@tidyshift/locales/formatters";
import type { EmailContent } from "../../rendering/email";
import type { Localization } from "../../rendering/localization";
import type { CleaningFinishedPayload } from "./notification-types";

export function buildCleaningFinishedEmail(
  localization: Localization,
  companyName: string,
  visit: CleaningFinishedPayload,
): EmailContent {
  const { t, formatDate, formatTime, formatList } = localization;
  const { siteName, arrivedAt, finishedAt } = visit;
  const isFinishedOnLaterDay =
    formatDate(arrivedAt, "short") !== formatDate(finishedAt, "short");
  const finishTime = isFinishedOnLaterDay
    ? `${formatDate(finishedAt, "short")}, ${formatTime(finishedAt)}`
    : formatTime(finishedAt);

  return {
    subject: t("cleaningFinished.subject", { siteName }),
    senderName: companyName,
    heading: t("cleaningFinished.subject", { siteName }),
    paragraphs: [t("cleaningFinished.explanation")],
    facts: [
      { label: t("cleaningFinished.address"), value: visit.siteAddress },
      {
        label: t("cleaningFinished.date"),
        value: formatDate(arrivedAt, "full"),
      },
      { label: t("cleaningFinished.arrived"), value: formatTime(arrivedAt) },
      { label: t("cleaningFinished.finished"), value: finishTime },
      {
        label: t("cleaningFinished.duration"),
        value: formatDuration(visit.durationSeconds),
      },
      {
        label: t("cleaningFinished.cleaners"),
        value: formatList(visit.cleanerFirstNames),
      },
    ],
    footnote: t("cleaningFinished.footnote", { companyName }),
  };
}
