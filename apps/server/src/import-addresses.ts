import { parseArgs } from "node:util";
import { ConfigError } from "./config";
import { openDatabase } from "./db/open-database";
import { createLogger } from "./logger";
import { importAddressFiles } from "./modules/geocoding/import/address-import.service";
import {
  formatFileReport,
  formatRowCounts,
  type FileReport,
} from "./modules/geocoding/import/file-report";

const PROGRESS_INTERVAL_MILLISECONDS = 2000;
const USAGE = `Usage: import-addresses [--city NAME] FILE...

Loads OpenAddresses files into the database at DATABASE_URL.

  FILE         CSV or line-delimited GeoJSON, plain or as .gz
  --city NAME  the city of rows that have none`;

function parseArguments(): { paths: string[]; defaultCity?: string } {
  try {
    const { positionals, values } = parseArgs({
      options: { city: { type: "string" } },
      allowPositionals: true,
    });
    return { paths: positionals, defaultCity: values.city };
  } catch {
    throw new ConfigError(USAGE);
  }
}

function printFileReport(report: FileReport): void {
  console.log(formatFileReport(report));
  if (report.error !== null) {
    console.error(`Cannot import ${report.path}: ${report.error}`);
  }
}

async function main(): Promise<void> {
  const { paths, defaultCity } = parseArguments();
  if (paths.length === 0) {
    throw new ConfigError(USAGE);
  }
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new ConfigError("DATABASE_URL is required");
  }

  let nextProgressTime = 0;
  function printProgress(report: FileReport, progress: number): void {
    if (Date.now() >= nextProgressTime) {
      nextProgressTime = Date.now() + PROGRESS_INTERVAL_MILLISECONDS;
      console.log(
        `${formatRowCounts(report)} (${Math.floor(progress * 100)}%)`,
      );
    }
  }

  const database = await openDatabase(databaseUrl, createLogger("warn"), {
    stallTimeoutMilliseconds: 0,
  });
  const reports = await importAddressFiles(database, paths, {
    defaultCity,
    onProgress: printProgress,
    onFileEnd: printFileReport,
  });
  await database.destroy();
  process.exitCode = reports.some(({ error }) => error !== null) ? 1 : 0;
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
