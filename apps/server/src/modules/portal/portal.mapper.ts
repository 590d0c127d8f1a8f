// Everything that a client receives in the app, on a page or in a PDF passes through these functions.
import { summarizeVisit } from "@tidyshift/domain/rules/visit-summary";
import { isVisitVerified } from "@tidyshift/domain/rules/visit-verification";
import type {
  PlannedVisit,
  PortalDamageReport,
  PortalSite,
  PortalVisit,
} from "@tidyshift/domain/schemas/portal";
import type { DamageReportRow } from "../damage-reports/damage-reports.repository";
import {
  toProofOfService,
  toShiftRating,
} from "../proof-of-service/proof-of-service-columns";
import type { PortalSiteRow } from "./portal-sites.repository";
import type { VisitRow } from "./visits.repository";

export function toPlannedVisit(row: PlannedVisit): PlannedVisit {
  return {
    siteId: row.siteId,
    siteName: row.siteName,
    start: new Date(row.start).toISOString(),
    end: new Date(row.end).toISOString(),
    isInProgress: row.isInProgress,
  };
}

export function toPortalSite(row: PortalSiteRow): PortalSite {
  return {
    ...row.summary,
    clientId: row.clientId,
    clientName: row.clientName,
    nextVisit: row.nextVisit && toPlannedVisit(row.nextVisit),
    lastVisit: row.lastVisit && {
      id: row.lastVisit.id,
      finishedAt: new Date(row.lastVisit.finishedAt).toISOString(),
    },
  };
}

export function toPortalVisit(row: VisitRow): PortalVisit {
  const rating = toShiftRating(row.proofOfService);
  return {
    id: row.id,
    site: row.site,
    ...summarizeVisit(row.acceptedEntries, row.completedAt),
    isVerified: isVisitVerified(row.acceptedEntries),
    ...toProofOfService(row.proofOfService),
    damageReportCount: row.damageReportCount,
    rating: rating && {
      stars: rating.stars,
      comment: rating.comment,
      ratedAt: rating.ratedAt,
    },
  };
}

export function toPortalDamageReport(row: DamageReportRow): PortalDamageReport {
  return {
    id: row.id,
    site: row.site,
    description: row.description,
    severity: row.severity,
    status: row.status,
    occurredAt: row.occurredAt.toISOString(),
    reporterFirstName: row.reporter.firstName,
    lat: row.lat,
    lng: row.lng,
    accuracyMeters: row.accuracyMeters,
    photoIds: row.photoIds,
  };
}
