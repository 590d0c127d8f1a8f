// The localized text that the public pages and the PDFs share.
import {
  getDamageBody,
  getDamageTitle,
} from "@tidyshift/domain/rules/damage-title";
import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type {
  PortalDamageReport,
  PortalVisit,
} from "@tidyshift/domain/schemas/portal";
import { formatDuration } from "@tidyshift/locales/formatters";
import type { Localization } from "../../rendering/localization";
import type { LabeledValue } from "../../rendering/pdf-blocks";

/** About one metre. */
const COORDINATE_DECIMALS = 5;

interface VisitView {
  date: string;
  cleanerNames: string;
  figures: LabeledValue[];
  checklistProgress: string;
}

interface DamageReportView {
  headline: string;
  explanation: string;
  severityName: string;
  statusName: string;
  facts: LabeledValue[];
}

export function buildVisitView(
  { t, formatDate, formatTime, formatList }: Localization,
  visit: PortalVisit,
): VisitView {
  const { arrivedAt, finishedAt, checklist } = visit;
  const finishDate = formatDate(finishedAt, "dayMonth");
  const finishLabel =
    finishDate === formatDate(arrivedAt, "dayMonth")
      ? t("cleaningFinished.finished")
      : `${t("cleaningFinished.finished")} (${finishDate})`;
  return {
    date: formatDate(arrivedAt, "full"),
    cleanerNames: formatList(visit.cleanerFirstNames),
    figures: [
      { label: t("cleaningFinished.arrived"), value: formatTime(arrivedAt) },
      { label: finishLabel, value: formatTime(finishedAt) },
      {
        label: t("cleaningFinished.duration"),
        value: formatDuration(visit.durationSeconds),
      },
    ],
    checklistProgress: t("portal.visit.checklistProgress", {
      doneCount: checklist.filter(({ isDone }) => isDone).length,
      totalCount: checklist.length,
    }),
  };
}

/** Coordinates keep a decimal point in every language, so that they can be pasted into a map. */
function formatPosition(
  { t, formatDistance }: Localization,
  report: PortalDamageReport,
): string {
  const position = toCoordinates(report);
  if (position === null) {
    return t("portal.damage.noPosition");
  }
  const coordinates = `${position.lat.toFixed(COORDINATE_DECIMALS)}, ${position.lng.toFixed(COORDINATE_DECIMALS)}`;
  // Phones report an unknown accuracy as null or as a negative number.
  const accuracyMeters = report.accuracyMeters ?? 0;
  return accuracyMeters > 0
    ? `${coordinates} (±${formatDistance(accuracyMeters)})`
    : coordinates;
}

export function buildDamageReportView(
  localization: Localization,
  report: PortalDamageReport,
): DamageReportView {
  const { t, formatDate, formatTime } = localization;
  return {
    headline: getDamageTitle(report.description),
    explanation: getDamageBody(report.description),
    severityName: t(`damageReported.severities.${report.severity}`),
    statusName: t(`portal.damage.status.${report.status}`),
    facts: [
      {
        label: t("notice.date"),
        value: `${formatDate(report.occurredAt, "medium")}, ${formatTime(report.occurredAt)}`,
      },
      { label: t("damageReported.reporter"), value: report.reporterFirstName },
      {
        label: t("portal.damage.position"),
        value: formatPosition(localization, report),
      },
    ],
  };
}
