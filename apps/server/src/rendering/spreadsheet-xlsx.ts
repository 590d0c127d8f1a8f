// write-excel-file builds a workbook synchronously and in memory, which blocks the process for
// seconds on a large team's timesheet. This writer streams the rows into the archive instead.
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { ZipFile } from "yazl";
import type { Sheet } from "./spreadsheet";
import {
  escapeXml,
  generateWorksheetXml,
  SPREADSHEET_NAMESPACE,
  STYLES_XML,
} from "./spreadsheet-worksheet";

const PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006";
const RELATIONSHIP_NAMESPACE =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

interface Part {
  type: string;
  path: string;
}

function buildContentTypesXml(parts: Part[]): string {
  const overrides = parts.map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${overrides.join("")}
  </Types>`;
}

function buildRelationshipsXml(parts: Part[]): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join("")}</Relationships>`;
}

function buildWorkbookXml(sheets: Sheet[]): string {
  const elements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets>${elements.join("")}</sheets>
  </workbook>`;
}

/** Sheet names must be distinct, have at most 31 characters and contain none of `[]:*?/\`. */
export function renderXlsx(sheets: Sheet[]): Promise<Buffer> {
  const worksheetParts = sheets.map((sheet, index) => ({
    type: "worksheet",
    path: `worksheets/sheet${index + 1}.xml`,
    sheet,
  }));
  const parts = [...worksheetParts, { type: "styles", path: "styles.xml" }];
  const xmlByPath = {
    "[Content_Types].xml": buildContentTypesXml([
      { type: "sheet.main", path: "workbook.xml" },
      ...parts,
    ]),
    "_rels/.rels": buildRelationshipsXml([
      { type: "officeDocument", path: "xl/workbook.xml" },
    ]),
    "xl/_rels/workbook.xml.rels": buildRelationshipsXml(parts),
    "xl/workbook.xml": buildWorkbookXml(sheets),
    "xl/styles.xml": STYLES_XML,
  };

  return new Promise((resolve, reject) => {
    const archive = new ZipFile();
    for (const [path, xml] of Object.entries(xmlByPath)) {
      archive.addBuffer(Buffer.from(xml), path);
    }
    for (const { path, sheet } of worksheetParts) {
      // yazl does not forward the errors of its input streams.
      const stream = Readable.from(generateWorksheetXml(sheet), {
        objectMode: false,
      }).on("error", reject);
      archive.addReadStream(stream, `xl/${path}`);
    }
    archive.end();
    buffer(archive.outputStream).then(resolve, reject);
  });
}
