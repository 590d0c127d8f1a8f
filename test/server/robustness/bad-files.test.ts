import sharp from "sharp";
import { expect } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { unzipFiles, zipFiles } from "../../support/archives";
import {
  importFile,
  MEMBER_HEADER,
  SHIFT_HEADER,
  SITE_HEADER,
} from "../../support/imports";
import { TEST_PHOTO_BYTES, uploadTestPhoto } from "../../support/photos";
import { createStaffedCompany } from "../../support/scenarios";
import { createRandom } from "../../support/seeded-random";
import { test } from "../../support/server-test";
import { SEED } from "./bad-values";

const CORRUPTION_COUNT = 25;
const BAD_CELLS = [
  "",
  "a\0b",
  "\u0301",
  "constructor",
  "\ufdfa".repeat(200),
  "9".repeat(400),
  "-1",
  "1e999",
  "NaN",
  "2958466",
  "0000-01-01",
  "2027-02-30",
  "2099-12-31",
  "24:00",
];
const VALID_ROWS = [
  [
    "sites",
    `${SITE_HEADER},Price per visit,Latitude,Longitude`,
    (index) => `Client,client@example.com,Site ${index},Ilica 128,80,45.8,15.9`,
  ],
  [
    "members",
    MEMBER_HEADER,
    (index) => `Ivo,ivo${index}@example.com,,Cleaner,15`,
  ],
  [
    "shifts",
    SHIFT_HEADER,
    () => "Lumen Offices,Ana Horvat,Mon,06:00,08:00,2027-01-18,2027-01-25",
  ],
];

/** Truncates the file, or inverts one byte, at random offsets. */
function listCorruptFiles(bytes) {
  const random = createRandom(SEED);
  return Array.from({ length: CORRUPTION_COUNT }, () =>
    random.pickItem([...bytes.keys()]),
  ).flatMap((offset) => [
    bytes.subarray(0, offset),
    bytes.map((byte, index) => (index === offset ? ~byte : byte)),
  ]);
}

function createWorkbook() {
  return writeExcelFile([
    MEMBER_HEADER.split(","),
    ["Ivo", "ivo@example.com", 385911234567, "Cleaner", 15],
  ]).toBuffer();
}

async function listServerErrors(files, uploadFile) {
  const messages = [];
  for (const file of files) {
    await uploadFile(file).catch((error) => {
      if (![400, 409, 422].includes(error.status)) {
        messages.push(error.message);
      }
    });
  }
  return messages;
}

test.for(["jpeg", "png", "webp"])(
  "no corrupt %s image causes a server error",
  async (format, { server }) => {
    const { owner } = await createStaffedCompany(server);
    const files = listCorruptFiles(
      await sharp(TEST_PHOTO_BYTES).toFormat(format).toBuffer(),
    );

    expect(
      await listServerErrors(files, (bytes) =>
        uploadTestPhoto(owner, { bytes }),
      ),
    ).toEqual([]);
  },
);

test("no corrupt workbook archive causes a server error", async ({
  server,
}) => {
  const { owner } = await createStaffedCompany(server);
  const files = listCorruptFiles(await createWorkbook());

  expect(
    await listServerErrors(files, (file) => importFile(owner, "members", file)),
  ).toEqual([]);
});

test("no bad value in a worksheet's XML causes a server error", async ({
  server,
}) => {
  const { owner } = await createStaffedCompany(server);
  const entries = await unzipFiles(await createWorkbook());
  const fileName = "xl/worksheets/sheet1.xml";
  const files = await Promise.all(
    [
      /(?<=<v>)15/,
      /(?<=<v>)385\d+/,
      /(?<=<v>)5/,
      /(?<=<row r=")2/,
      /(?<=r="E)2/,
    ].flatMap((pattern) =>
      BAD_CELLS.map((cell) =>
        zipFiles({
          ...entries,
          [fileName]: entries[fileName].replace(pattern, cell),
        }),
      ),
    ),
  );

  expect(
    await listServerErrors(files, (file) => importFile(owner, "members", file)),
  ).toEqual([]);
});

test.for(VALID_ROWS)(
  "no bad cell in an import of %s causes a server error",
  async ([kind, header, buildRow], { server }) => {
    const { owner } = await createStaffedCompany(server);
    const files = header
      .split(",")
      .flatMap((_name, columnIndex) =>
        BAD_CELLS.map((cell, index) => [
          header,
          buildRow(index).split(",").with(columnIndex, cell).join(","),
        ]),
      );

    expect(
      await listServerErrors(files, (file) => importFile(owner, kind, file)),
    ).toEqual([]);
  },
);
