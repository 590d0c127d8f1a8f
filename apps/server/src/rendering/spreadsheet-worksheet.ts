import { setImmediate } from "node:timers/promises";
import {
  DAY_SECONDS,
  getSecondsBetween,
  HOUR_SECONDS,
} from "@tidyshift/domain/rules/instants";
import Handlebars from "handlebars";
import type { Cell, CellType, Sheet } from "./spreadsheet";

export const SPREADSHEET_NAMESPACE =
  "http://schemas.openxmlformats.org/spreadsheetml/2006/main";

/** Small, because a concurrent request waits for one chunk per SQL statement. */
const ROWS_PER_CHUNK = 20;
/** Dates and times are stored as days since this date. */
const EPOCH_DATE = "1899-12-30";
/** Widths are in characters. */
const TEXT_COLUMN_WIDTH = 28;
const NUMBER_COLUMN_WIDTH = 12;
const FILTER_BUTTON_WIDTH = 5;

// The built-in number formats 3, 4 and 14 follow the reader's regional settings. 49 is text.
export const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <numFmts count="1"><numFmt numFmtId="164" formatCode="[hh]:mm"/></numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><color rgb="FFFFFFFF"/><name val="Calibri"/></font>
  </fonts>
  <fills count="3">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FF07423A"/></patternFill></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="7">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="49" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="3" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="14" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Indexes into cellXfs above. */
const STYLE_INDEXES = {
  title: 1,
  text: 2,
  integer: 3,
  hours: 4,
  money: 4,
  date: 5,
  time: 6,
};

/** Also removes the control characters and noncharacters that XML forbids. */
export function escapeXml(text: string): string {
  return Handlebars.escapeExpression(
    text.replace(/[^\t\n\P{Cc}]|[\uFFFE\uFFFF]/gu, ""),
  );
}

/** 0 is "A" and 26 is "AA". */
function getColumnName(columnIndex: number): string {
  const prefix =
    columnIndex < 26 ? "" : getColumnName(Math.floor(columnIndex / 26) - 1);
  return `${prefix}${String.fromCharCode(65 + (columnIndex % 26))}`;
}

function toCellNumber(type: CellType, value: string | number): number {
  switch (type) {
    case "hours":
      return Number(value) / HOUR_SECONDS;
    case "date":
      return getSecondsBetween(EPOCH_DATE, String(value)) / DAY_SECONDS;
    case "time":
      return (
        getSecondsBetween(EPOCH_DATE, `${EPOCH_DATE}T${value}Z`) / DAY_SECONDS
      );
    default:
      return Number(value);
  }
}

function buildRowXml(cells: Cell[], rowNumber: number): string {
  const elements = cells.map(({ type, value }, columnIndex) => {
    if (value === null || value === undefined || value === "") {
      return "";
    }
    const styleIndex = STYLE_INDEXES[rowNumber === 1 ? "title" : type];
    const attributes = `r="${getColumnName(columnIndex)}${rowNumber}" s="${styleIndex}"`;
    return type === "text"
      ? `<c ${attributes} t="inlineStr"><is><t>${escapeXml(String(value))}</t></is></c>`
      : `<c ${attributes}><v>${toCellNumber(type, value)}</v></c>`;
  });
  return `<row r="${rowNumber}">${elements.join("")}</row>`;
}

function buildColumnsXml(columns: Sheet["columns"]): string {
  const elements = columns.map(({ title, type }, index) => {
    const width = Math.max(
      type === "text" ? TEXT_COLUMN_WIDTH : NUMBER_COLUMN_WIDTH,
      title.length + FILTER_BUTTON_WIDTH,
    );
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  return `<cols>${elements.join("")}</cols>`;
}

/** The title row is frozen and has filters. Yields to the event loop between chunks. */
export async function* generateWorksheetXml({
  columns,
  rows,
}: Sheet): AsyncGenerator<string> {
  const titleCells = columns.map(({ title }): Cell => ({
    type: "text",
    value: title,
  }));
  let rowNumber = 1;
  let chunk = `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    ${buildColumnsXml(columns)}
    <sheetData>${buildRowXml(titleCells, rowNumber)}`;

  for (const cells of rows) {
    rowNumber += 1;
    chunk += buildRowXml(cells, rowNumber);
    if (rowNumber % ROWS_PER_CHUNK === 0) {
      yield chunk;
      chunk = "";
      await setImmediate();
    }
  }

  const lastCellName = `${getColumnName(columns.length - 1)}${rowNumber}`;
  yield `${chunk}</sheetData><autoFilter ref="A1:${lastCellName}"/></worksheet>`;
}
