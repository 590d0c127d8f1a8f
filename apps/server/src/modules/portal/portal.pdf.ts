import { buffer } from "node:stream/consumers";
import type { Language } from "@tidyshift/domain/languages";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type {
  PortalDamageReport,
  PortalVisit,
} from "@tidyshift/domain/schemas/portal";
import type { Dependencies } from "../../dependencies";
import type { DownloadFile } from "../../http/file-response";
import { queuePhotoDocument } from "../../rendering/document-queues";
import {
  createLocalization,
  type Localization,
} from "../../rendering/localization";
import {
  drawFacts,
  drawHeader,
  drawHeading,
  drawKeyFigures,
  drawParagraph,
} from "../../rendering/pdf-blocks";
import {
  renderPdf,
  type PdfDocument,
  type PdfSection,
} from "../../rendering/pdf-document";
import { openPhoto } from "../photos/photo-files";
import {
  drawChecklist,
  drawPhotoGrid,
  drawVerifiedBanner,
} from "./portal-pdf-blocks";
import type { PortalDocument } from "./portal-document";
import { buildDamageReportView, buildVisitView } from "./portal-views";

const FINISH_PHOTO_COLUMN_COUNT = 3;
const DAMAGE_PHOTO_COLUMN_COUNT = 2;

interface SectionContext {
  localization: Localization;
  companyName: string;
  readImages: (photoIds: string[]) => Promise<Buffer[]>;
}

function buildVisitSection(
  { localization, companyName, readImages }: SectionContext,
  visit: PortalVisit,
): PdfSection {
  const { t } = localization;
  const view = buildVisitView(localization, visit);
  const overline = `${t("portal.visit.title")} · ${companyName}`;

  async function drawVisit(document: PdfDocument): Promise<void> {
    drawHeader(document, {
      overline,
      title: visit.site.name,
      subtitle: visit.site.address,
    });
    drawKeyFigures(document, view.figures);
    if (visit.isVerified) {
      drawVerifiedBanner(document, t("portal.visit.verified"));
    }
    drawFacts(document, [
      { label: t("notice.date"), value: view.date },
      { label: t("cleaningFinished.cleaners"), value: view.cleanerNames },
    ]);
    if (visit.checklist.length > 0) {
      drawHeading(
        document,
        `${t("portal.visit.checklist")} · ${view.checklistProgress}`,
      );
      drawChecklist(document, visit.checklist);
    }
    drawPhotoGrid(
      document,
      await readImages(visit.finishPhotoIds),
      FINISH_PHOTO_COLUMN_COUNT,
    );
  }
  return { footerText: overline, draw: drawVisit };
}

function buildDamageReportSection(
  { localization, companyName, readImages }: SectionContext,
  report: PortalDamageReport,
): PdfSection {
  const { t } = localization;
  const view = buildDamageReportView(localization, report);
  const overline = `${t("portal.damage.title")} · ${companyName}`;

  async function drawDamageReport(document: PdfDocument): Promise<void> {
    drawHeader(document, {
      overline,
      title: report.site.name,
      subtitle: report.site.address,
    });
    drawFacts(document, [
      { label: t("damageReported.severity"), value: view.severityName },
      { label: t("portal.damage.statusLabel"), value: view.statusName },
      ...view.facts,
    ]);
    drawHeading(document, t("portal.damage.description"));
    drawParagraph(document, report.description);
    document.moveDown();
    drawPhotoGrid(
      document,
      await readImages(report.photoIds),
      DAMAGE_PHOTO_COLUMN_COUNT,
    );
  }
  return { footerText: overline, draw: drawDamageReport };
}

/** A visit's PDF continues with each of its damage reports on a new page. */
export async function renderPortalPdf(
  { photoStore, clock }: Pick<Dependencies, "photoStore" | "clock">,
  { company, record, photos }: PortalDocument,
  language: Language,
): Promise<DownloadFile> {
  const localization = createLocalization(language, company);
  const context: SectionContext = {
    localization,
    companyName: company.name,
    readImages: (photoIds) =>
      Promise.all(
        photos
          .filter(({ id }) => photoIds.includes(id))
          .map(async (photo) =>
            buffer(await openPhoto(photoStore, photo, "full")),
          ),
      ),
  };

  async function renderFile(
    titleParts: string[],
    sections: PdfSection[],
  ): Promise<DownloadFile> {
    const title = titleParts.join(" · ");
    const metadata = {
      title,
      author: company.name,
      language,
      createdAt: clock.now(),
    };
    return {
      baseName: title,
      format: "pdf",
      content: await queuePhotoDocument(() => renderPdf(metadata, sections)),
    };
  }

  const { t } = localization;
  if ("visit" in record) {
    const { visit } = record;
    return renderFile(
      [
        t("portal.visit.title"),
        toLocalDate(visit.arrivedAt, company.timezone),
        visit.site.name,
      ],
      [
        buildVisitSection(context, visit),
        ...visit.damageReports.map((report) =>
          buildDamageReportSection(context, report),
        ),
      ],
    );
  }
  const { damageReport } = record;
  return renderFile(
    [
      t("portal.damage.title"),
      toLocalDate(damageReport.occurredAt, company.timezone),
      damageReport.site.name,
    ],
    [buildDamageReportSection(context, damageReport)],
  );
}
