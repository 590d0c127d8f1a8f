import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import {
  parseCsvHeader,
  parseCsvLine,
  parseGeoJsonLine,
  type CsvHeader,
  type ParsedLine,
} from "./line-formats";

/** Bounds the memory that a file without line breaks takes. */
const MAX_LINE_LENGTH = 1_000_000;
/** The header or the first feature must be within this many lines. */
const MAX_PREAMBLE_LINE_COUNT = 100;
const EXPECTED_FORMAT =
  "expected UTF-8 CSV with the columns LON, LAT, NUMBER and STREET, or GeoJSON with one feature per line (extract a ZIP archive first)";

/** The file as a whole cannot be imported. The message is for the operator. */
export class AddressFileError extends Error {}

interface LinePosition {
  lineNumber: number;
  /** The share of the file's bytes read so far, from 0 to 1. */
  progress: number;
}

async function* readLines(
  path: string,
): AsyncGenerator<LinePosition & { text: string }> {
  let lineNumber = 0;
  let partialLine = "";
  try {
    const { size } = await stat(path);
    const file = createReadStream(path);
    const content = path.endsWith(".gz") ? createGunzip() : new PassThrough();
    // An error of either stream rejects the iteration below.
    pipeline(file, content, () => undefined);

    for await (const chunk of content.setEncoding("utf8")) {
      // A "\r" that ends a chunk may be the first half of "\r\n".
      const lines = (partialLine + String(chunk)).split(/\r?\n|\r(?!$)/);
      partialLine = lines.pop() ?? "";
      if (partialLine.length > MAX_LINE_LENGTH) {
        throw new Error(EXPECTED_FORMAT);
      }
      const progress = Math.min(1, file.bytesRead / size);
      for (const text of lines) {
        lineNumber += 1;
        yield { text, lineNumber, progress };
      }
    }
  } catch (error) {
    throw new AddressFileError((error as Error).message, { cause: error });
  }
  const text = partialLine.replace(/\r$/, "");
  yield { text, lineNumber: lineNumber + 1, progress: 1 };
}

/** Streams the lines of a CSV or GeoJSON file, without its header and blank lines. */
export async function* readAddressFile(
  path: string,
): AsyncGenerator<LinePosition & { parsedLine: ParsedLine }> {
  let csvHeader: CsvHeader | null = null;
  let isFormatKnown = false;

  for await (const { text, lineNumber, progress } of readLines(path)) {
    if (/^[\s,;|"]*$/.test(text)) {
      continue;
    }
    if (!isFormatKnown) {
      if (lineNumber > MAX_PREAMBLE_LINE_COUNT) {
        break;
      }
      csvHeader = parseCsvHeader(text);
      if (csvHeader) {
        isFormatKnown = true;
        continue;
      }
    }
    const parsedLine = csvHeader
      ? parseCsvLine(text, csvHeader)
      : parseGeoJsonLine(text);
    isFormatKnown ||= "fields" in parsedLine;
    yield { parsedLine, lineNumber, progress };
  }

  if (!isFormatKnown) {
    throw new AddressFileError(EXPECTED_FORMAT);
  }
}
