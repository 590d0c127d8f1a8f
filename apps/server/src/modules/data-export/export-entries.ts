import { Readable } from "node:stream";
import type { Language } from "@tidyshift/domain/languages";
import type { Dependencies } from "../../dependencies";
import { PhotoFileNotFoundError } from "../../ports/photo-store";
import { getTranslator } from "../../rendering/localization";
import type { Cell } from "../../rendering/spreadsheet";
import { renderCsv, renderCsvRows } from "../../rendering/spreadsheet-csv";
import { openPhoto } from "../photos/photo-files";
import { listExportedColumns, readRowPages } from "./data-export.repository";
import { EXPORTED_TABLES, type ExportedTable } from "./exported-tables";
import type { ZipEntry } from "./zip-stream";

export interface ExportRequest {
  companyId: string;
  language: Language;
}

async function* generateCsv(
  dependencies: Dependencies,
  { companyId, language }: ExportRequest,
  table: ExportedTable,
): AsyncGenerator<Buffer> {
  const columns = await listExportedColumns(dependencies.database, table);
  yield renderCsv(
    {
      name: table.name,
      columns: columns.map(({ name }) => ({ title: name, type: "text" })),
      rows: [],
    },
    language,
  );
  for await (const rows of readRowPages(
    dependencies,
    companyId,
    table,
    columns,
  )) {
    const cellRows = rows.map((values) =>
      values.map((value, index): Cell => ({
        type: columns[index]?.isDecimal ? "money" : "text",
        value,
      })),
    );
    yield Buffer.from(renderCsvRows(cellRows, language));
  }
}

/** A file that the store has lost is listed instead, so that it does not make the whole export impossible. */
async function* generatePhotoEntries(
  dependencies: Dependencies,
  companyId: string,
): AsyncGenerator<ZipEntry> {
  const missingPaths: string[] = [];
  const pages = readRowPages(
    dependencies,
    companyId,
    { name: "photo", pageColumn: "id" },
    [{ name: "id" }, { name: "storage_id" }],
  );
  for await (const rows of pages) {
    for (const [photoId, storageId] of rows as [string, string][]) {
      const path = `photos/${photoId}.jpg`;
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
  }
  if (missingPaths.length > 0) {
    dependencies.logger.error(
      { companyId, photoCount: missingPaths.length },
      "Photo files are missing",
    );
    yield createTextEntry("missing-photos.txt", missingPaths);
  }
}

function createTextEntry(path: string, lines: string[]): ZipEntry {
  return {
    path,
    content: Readable.from(`${lines.join("\r\n")}\r\n`),
    isCompressible: true,
  };
}

export async function* generateExportEntries(
  dependencies: Dependencies,
  request: ExportRequest,
): AsyncGenerator<ZipEntry> {
  const t = getTranslator(request.language);
  yield createTextEntry("README.txt", [
    t("dataExport.tables"),
    t("dataExport.times"),
    t("dataExport.photos"),
  ]);
  for (const table of EXPORTED_TABLES) {
    yield {
      path: `${table.name}.csv`,
      content: Readable.from(generateCsv(dependencies, request, table), {
        objectMode: false,
      }),
      isCompressible: true,
    };
  }
  yield* generatePhotoEntries(dependencies, request.companyId);
}
