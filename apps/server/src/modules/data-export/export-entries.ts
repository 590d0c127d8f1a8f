import { Readable } from "node:stream";
import type { Language } from "@tidyshift/domain/languages";
import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { withSystemContext } from "../../http/context";
import { PhotoFileNotFoundError } from "../../ports/photo-store";
import { getTranslator } from "../../rendering/localization";
import type { Cell } from "../../rendering/spreadsheet";
import { renderCsv, renderCsvRows } from "../../rendering/spreadsheet-csv";
import { openPhoto } from "../photos/photo-files";
import { listExportedColumns, readRowPages } from "./data-export.repository";
import type { ExportedTable } from "./exported-tables";
import type { ZipEntry } from "./zip-stream";

/** Several pages, so that the next one is fetched while the previous one is compressed. */
const CSV_BUFFER_BYTES = 1024 * 1024;

function createTextEntry(path: string, lines: string[]): ZipEntry {
  return {
    path,
    content: Readable.from(`${lines.join("\r\n")}\r\n`),
    isCompressible: true,
  };
}

export function createReadmeEntry(language: Language): ZipEntry {
  const t = getTranslator(language);
  return createTextEntry("README.txt", [
    t("dataExport.tables"),
    t("dataExport.times"),
    t("dataExport.photos"),
  ]);
}

async function* generateCsv(
  transaction: Transaction,
  table: ExportedTable,
  language: Language,
): AsyncGenerator<Buffer> {
  const columns = await listExportedColumns(transaction, table);
  yield renderCsv(
    {
      name: table.name,
      columns: columns.map(({ name }) => ({ title: name, type: "text" })),
      rows: [],
    },
    language,
  );
  for await (const rows of readRowPages(transaction, table, columns)) {
    const cellRows = rows.map((values) =>
      values.map((value, index): Cell => ({
        type: columns[index]?.isDecimal ? "money" : "text",
        value,
      })),
    );
    yield Buffer.from(renderCsvRows(cellRows, language));
  }
}

export function createTableEntry(
  transaction: Transaction,
  table: ExportedTable,
  language: Language,
): ZipEntry {
  return {
    path: `${table.name}.csv`,
    content: Readable.from(generateCsv(transaction, table, language), {
      objectMode: false,
      highWaterMark: CSV_BUFFER_BYTES,
    }),
    isCompressible: true,
  };
}

async function requireExistingCompany(
  dependencies: Dependencies,
  companyId: string,
): Promise<void> {
  const company = await withSystemContext(dependencies, companyId, (context) =>
    Promise.resolve(context.company),
  );
  if (company === undefined) {
    throw new Error(`Company ${companyId} was deleted during its export`);
  }
}

/** A file that the store has lost is listed instead, so that it does not make the whole export impossible. */
export async function* generatePhotoEntries(
  dependencies: Dependencies,
  companyId: string,
  photos: { id: string; storageId: string }[],
): AsyncGenerator<ZipEntry> {
  const missingPaths: string[] = [];
  for (const { id, storageId } of photos) {
    const path = `photos/${id}.jpg`;
    try {
      const content = await openPhoto(
        dependencies.photoStore,
        { companyId, storageId },
        "full",
      );
      yield { path, content, isCompressible: false };
    } catch (error) {
      if (!(error instanceof PhotoFileNotFoundError)) {
        throw error;
      }
      missingPaths.push(path);
    }
  }
  if (missingPaths.length > 0) {
    await requireExistingCompany(dependencies, companyId);
    dependencies.logger.error(
      { companyId, photoCount: missingPaths.length },
      "Photo files are missing",
    );
    yield createTextEntry("missing-photos.txt", missingPaths);
  }
}
