import { randomUUID } from "node:crypto";
import type { Database } from "../../../db/database";
import { AddressFileError, readAddressFile } from "./address-file";
import {
  analyzeAddressTables,
  saveAddressRows,
} from "./address-import.repository";
import { parseAddressRecord, type AddressRecord } from "./address-record";
import { buildAddressRows } from "./address-rows";
import { recordSkippedLine, type FileReport } from "./file-report";

const BATCH_ROW_COUNT = 5000;

interface ImportOptions {
  /** The city of rows that have none. */
  defaultCity?: string;
  /** Called after each full batch, with `progress` from 0 to 1. */
  onProgress?: (report: FileReport, progress: number) => void;
  onFileEnd?: (report: FileReport) => void;
}

async function importFile(
  database: Database,
  report: FileReport,
  importId: string,
  { defaultCity, onProgress }: ImportOptions,
): Promise<void> {
  let batch: AddressRecord[] = [];

  async function saveBatch(): Promise<void> {
    await saveAddressRows(database, buildAddressRows(batch), importId);
    report.importedRowCount += batch.length;
    batch = [];
  }

  const lines = readAddressFile(report.path);
  for await (const { parsedLine, lineNumber, progress } of lines) {
    const record =
      "fields" in parsedLine
        ? parseAddressRecord(parsedLine.fields, defaultCity)
        : parsedLine;
    if ("skipReason" in record) {
      recordSkippedLine(report, record.skipReason, lineNumber);
      continue;
    }
    batch.push(record);
    if (batch.length === BATCH_ROW_COUNT) {
      await saveBatch();
      onProgress?.(report, progress);
    }
  }
  await saveBatch();

  if (report.importedRowCount === 0) {
    throw new AddressFileError("the file has no usable address");
  }
}

/** Commits batch by batch, so an interrupted import is completed by repeating it. A wrong file does not stop the others. */
export async function importAddressFiles(
  database: Database,
  paths: string[],
  options: ImportOptions = {},
): Promise<FileReport[]> {
  const importId = randomUUID();
  const reports: FileReport[] = [];
  for (const path of paths) {
    const report: FileReport = {
      path,
      importedRowCount: 0,
      skips: [],
      error: null,
    };
    try {
      await importFile(database, report, importId, options);
    } catch (error) {
      if (!(error instanceof AddressFileError)) {
        throw error;
      }
      report.error = error.message;
    }
    options.onFileEnd?.(report);
    reports.push(report);
  }
  await analyzeAddressTables(database);
  return reports;
}
