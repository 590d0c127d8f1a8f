const MAX_EXAMPLE_LINE_COUNT = 5;

interface SkipSummary {
  reason: string;
  lineCount: number;
  firstLineNumbers: number[];
}

export interface FileReport {
  path: string;
  importedRowCount: number;
  skips: SkipSummary[];
  /** Why the file could not be imported to its end. */
  error: string | null;
}

export function recordSkippedLine(
  { skips }: FileReport,
  reason: string,
  lineNumber: number,
): void {
  const summary = skips.find((skip) => skip.reason === reason);
  if (!summary) {
    skips.push({ reason, lineCount: 1, firstLineNumbers: [lineNumber] });
    return;
  }
  summary.lineCount += 1;
  if (summary.lineCount <= MAX_EXAMPLE_LINE_COUNT) {
    summary.firstLineNumbers.push(lineNumber);
  }
}

export function formatRowCounts(report: FileReport): string {
  const skippedCount = report.skips.reduce(
    (sum, { lineCount }) => sum + lineCount,
    0,
  );
  return `${report.path}: ${report.importedRowCount} imported, ${skippedCount} skipped`;
}

function formatSkipSummary(summary: SkipSummary): string {
  const { reason, lineCount, firstLineNumbers } = summary;
  const noun = lineCount === 1 ? "line" : "lines";
  const ellipsis = lineCount > firstLineNumbers.length ? ", ..." : "";
  return `  ${lineCount} skipped: ${reason} (${noun} ${firstLineNumbers.join(", ")}${ellipsis})`;
}

export function formatFileReport(report: FileReport): string {
  return [formatRowCounts(report), ...report.skips.map(formatSkipSummary)].join(
    "\n",
  );
}
