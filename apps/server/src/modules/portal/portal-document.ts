import type {
  PortalDamageReport,
  PortalVisitDetail,
} from "@tidyshift/domain/schemas/portal";
import type { CompanyContext } from "../../http/context";
import type { CompanyRow } from "../companies/companies.repository";
import { listPhotosById, type PhotoRow } from "../photos/photos.repository";

export type PortalRecord =
  { visit: PortalVisitDetail } | { damageReport: PortalDamageReport };

/** Everything that a PDF or a public page needs from the database. */
export interface PortalDocument {
  company: CompanyRow;
  record: PortalRecord;
  /** A visit's photos include those of its damage reports. */
  photos: PhotoRow[];
}

export async function loadPortalDocument(
  { transaction, company }: CompanyContext,
  record: PortalRecord,
): Promise<PortalDocument> {
  const photoIds =
    "visit" in record
      ? [
          ...record.visit.finishPhotoIds,
          ...record.visit.damageReports.flatMap((report) => report.photoIds),
        ]
      : record.damageReport.photoIds;
  return {
    company,
    record,
    photos: await listPhotosById(transaction, photoIds),
  };
}
