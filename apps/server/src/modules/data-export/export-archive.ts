import { Readable } from "node:stream";
import type { Language } from "@tidyshift/domain/languages";
import pLimit from "p-limit";
import type { Dependencies } from "../../dependencies";
import { withSnapshot, listStoredPhotos } from "./data-export.repository";
import {
  createReadmeEntry,
  createTableEntry,
  generatePhotoEntries,
} from "./export-entries";
import { EXPORTED_TABLES } from "./exported-tables";
import { readAhead } from "./read-ahead";
import { createZipStream, type AddZipEntry } from "./zip-stream";

/** A snapshot occupies one of the process's ten database connections. */
const queueSnapshot = pLimit(2);

export interface ExportRequest {
  companyId: string;
  language: Language;
}

/** The tables are read ahead of the download, so that a slow client does not keep their snapshot open. */
export function createExportArchive(
  dependencies: Dependencies,
  { companyId, language }: ExportRequest,
): Readable {
  let isReadingTables = true;

  async function addEntries(addEntry: AddZipEntry): Promise<void> {
    await addEntry(createReadmeEntry(language));
    const photos = await queueSnapshot(() =>
      withSnapshot(dependencies.database, companyId, async (transaction) => {
        for (const table of EXPORTED_TABLES) {
          await addEntry(createTableEntry(transaction, table, language));
        }
        return listStoredPhotos(transaction);
      }),
    );
    isReadingTables = false;
    for await (const entry of generatePhotoEntries(
      dependencies,
      companyId,
      photos,
    )) {
      await addEntry(entry);
    }
  }

  const chunks = readAhead(
    () => createZipStream(addEntries),
    () => isReadingTables,
  );
  return Readable.from(chunks, { objectMode: false });
}
