import { formatDuration } from "@tidyshift/locales/formatters";
import type { Localization } from "../../../rendering/localization";
import type { CleaningFinishedPayload } from "../notification-types";
import type { NoticeContent } from "./notice-content";

export function buildCleaningFinishedNotice(
  { t, formatDate, formatTime, formatTimeRange, formatList }: Localization,
  visit: CleaningFinishedPayload,
): NoticeContent {
  const { siteName, arrivedAt, finishedAt } = visit;
  const heading = t("cleaningFinished.heading");
  const cleaners = formatList(visit.cleanerFirstNames);
  const arrivalDate = formatDate(arrivedAt, "short");
  const finishDate = formatDate(finishedAt, "short");
  const finishTime =
    finishDate === arrivalDate
      ? formatTime(finishedAt)
      : `${finishDate}, ${formatTime(finishedAt)}`;

  return {
    title: t("notice.title", { heading, siteName }),
    pushBody: `${arrivalDate} · ${formatTimeRange(arrivedAt, finishedAt)} · ${cleaners}`,
    email: {
      heading,
      subheading: siteName,
      paragraphs: [t("cleaningFinished.explanation")],
      facts: [
        { label: t("cleaningFinished.address"), value: visit.siteAddress },
        { label: t("notice.date"), value: formatDate(arrivedAt, "full") },
        {
          label: t("cleaningFinished.arrived"),
          value: formatTime(arrivedAt),
          isKeyFigure: true,
        },
        {
          label: t("cleaningFinished.finished"),
          value: finishTime,
          isKeyFigure: true,
        },
        {
          label: t("cleaningFinished.duration"),
          value: formatDuration(visit.durationSeconds),
          isKeyFigure: true,
        },
        { label: t("cleaningFinished.cleaners"), value: cleaners },
      ],
    },
    clientLink: {
      label: t("cleaningFinished.viewVisit"),
      target: { shiftId: visit.shiftId },
    },
  };
}
