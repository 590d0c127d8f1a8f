import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import type { DamageReportRow } from "./damage-reports.repository";

export function toDamageReport(row: DamageReportRow): DamageReport {
  return {
    id: row.id,
    companyId: row.companyId,
    siteId: row.siteId,
    site: row.site,
    shiftId: row.shiftId,
    reportedBy: row.reportedBy,
    reporterName: row.reporter.name,
    reporterFirstName: row.reporter.firstName,
    photoIds: row.photoIds,
    photoUrls: row.photoIds.map(
      (photoId) => `/v1/companies/${row.companyId}/photos/${photoId}`,
    ),
    description: row.description,
    severity: row.severity,
    status: row.status,
    lat: row.lat,
    lng: row.lng,
    accuracyMeters: row.accuracyMeters,
    occurredAt: row.occurredAt.toISOString(),
    offlineQueued: row.offlineQueued,
  };
}
