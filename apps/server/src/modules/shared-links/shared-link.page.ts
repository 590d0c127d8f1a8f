import type { Language } from "@tidyshift/domain/languages";
import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type {
  PortalDamageReport,
  PortalVisitDetail,
} from "@tidyshift/domain/schemas/portal";
import {
  createLocalization,
  getTranslator,
  type Localization,
} from "../../rendering/localization";
import { renderPage } from "../../rendering/templates";
import type { PortalDocument } from "../portal/portal-document";
import { buildDamageReportView, buildVisitView } from "../portal/portal-views";
import type { SharedLinkRow } from "./shared-links.repository";

function buildPhotoData({ t }: Localization, photoIds: string[]): object[] {
  return photoIds.map((id, index) => ({
    id,
    label: t("portal.photoLabel", {
      number: index + 1,
      totalCount: photoIds.length,
    }),
  }));
}

function buildDamageReportData(
  localization: Localization,
  report: PortalDamageReport,
): object {
  const { t, formatTime } = localization;
  const position = toCoordinates(report);
  return {
    ...buildDamageReportView(localization, report),
    severity: report.severity,
    severityLabel: t("damageReported.severity"),
    isOpen: report.status === "open",
    reportedAt: t("portal.damage.reportedAt", {
      time: formatTime(report.occurredAt),
    }),
    photos: buildPhotoData(localization, report.photoIds),
    mapLabel: t("portal.damage.showMap"),
    mapUrl:
      position &&
      `https://www.openstreetmap.org/?mlat=${position.lat}&mlon=${position.lng}&zoom=18`,
  };
}

function buildVisitData(
  localization: Localization,
  visit: PortalVisitDetail,
): object {
  const { t } = localization;
  return {
    ...buildVisitView(localization, visit),
    verifiedLabel: visit.isVerified && t("portal.visit.verified"),
    photos: buildPhotoData(localization, visit.finishPhotoIds),
    checklistLabel: t("portal.visit.checklist"),
    checklist: visit.checklist.map((item) => ({
      ...item,
      stateLabel: t(
        item.isDone ? "portal.visit.itemDone" : "portal.visit.itemNotDone",
      ),
    })),
    damageLabel: t("portal.visit.damage"),
    damageReports: visit.damageReports.map((report) =>
      buildDamageReportData(localization, report),
    ),
  };
}

export function renderSharedPage(
  { company, record }: PortalDocument,
  link: SharedLinkRow,
  token: string,
): string {
  const localization = createLocalization(link.language, company);
  const { t, formatDate } = localization;
  const isVisit = "visit" in record;
  const { site } = isVisit ? record.visit : record.damageReport;
  const overline = t(isVisit ? "portal.visit.title" : "portal.damage.title");
  const pageData = {
    language: link.language,
    title: `${overline} · ${site.name}`,
    overline,
    site,
    token,
    companyName: company.name,
    companyPhone: company.phone,
    downloadLabel: t("portal.page.downloadPdf"),
    callLabel: t("portal.page.call", { companyName: company.name }),
    footnote: t("portal.page.footnote", {
      date: formatDate(link.expiresAt, "dayMonthYear"),
    }),
  };
  return isVisit
    ? renderPage("visit-page", {
        ...pageData,
        ...buildVisitData(localization, record.visit),
      })
    : renderPage("damage-report-page", {
        ...pageData,
        ...buildDamageReportData(localization, record.damageReport),
      });
}

export function renderUnavailablePage(
  language: Language,
  cause: "invalidLink" | "unfinishedVisit",
): string {
  const t = getTranslator(language);
  return renderPage("notice-page", {
    language,
    title: t(`portal.page.${cause}.title`),
    explanation: t(`portal.page.${cause}.explanation`),
  });
}
