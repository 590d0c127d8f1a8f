import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { zipFiles } from "../../support/archives";
import { MEMBER_HEADER } from "../../support/imports";
import { toBerlinInstant } from "../../support/times";

const MEGABYTE = 1024 * 1024;
// Unicode normalization would sort these marks, in quadratic time.
const UNORDERED_MARKS = `a${"\u0301".repeat(250_000)}${"\u0323".repeat(250_000)}`;

function buildSiteUpdate({ site }, body) {
  return ["PATCH", `/sites/${site.id}`, { body }];
}

function buildShiftCreation({ site, cleaner }, overrides) {
  const body = {
    id: randomUUID(),
    siteId: site.id,
    cleanerIds: [cleaner.memberId],
    start: toBerlinInstant("06:00"),
    end: toBerlinInstant("08:00"),
    ...overrides,
  };
  return ["POST", "/shifts", { body }];
}

function buildPhotoUpload(body) {
  return [
    "PUT",
    `/photos/${randomUUID()}`,
    { body, contentType: "image/jpeg" },
  ];
}

function buildImport(body) {
  return [
    "POST",
    "/imports/members",
    { body, contentType: "application/octet-stream" },
  ];
}

function createJpeg(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
}

/** Each entry is `[name, the limit as the message names it, a function from a staffed company to its owner's request]`. */
export const OVER_LIMIT_REQUESTS = [
  [
    "a JSON body over 1 MB",
    "1048576 bytes",
    (company) => buildSiteUpdate(company, { name: "a".repeat(MEGABYTE) }),
  ],
  [
    "a name of 201 characters",
    "200 characters",
    (company) => buildSiteUpdate(company, { name: "a".repeat(201) }),
  ],
  [
    "a name of 500,000 combining marks",
    "200 characters",
    (company) => buildSiteUpdate(company, { name: UNORDERED_MARKS }),
  ],
  [
    "a text of 10,001 characters",
    "10000 characters",
    (company) => buildSiteUpdate(company, { instructions: "a".repeat(10_001) }),
  ],
  [
    "a photo over 15 MB",
    "15728640 bytes",
    () => buildPhotoUpload(Buffer.alloc(15 * MEGABYTE + 1)),
  ],
  [
    "a photo over 50 megapixels",
    "50000000 pixels",
    async () => buildPhotoUpload(await createJpeg(10_000, 5001)),
  ],
  [
    "a shift over 24 hours",
    "24 hours",
    (company) =>
      buildShiftCreation(company, {
        end: toBerlinInstant("06:01", "2027-01-12"),
      }),
  ],
  [
    "a daily series of 72 years",
    "2 years",
    (company) =>
      buildShiftCreation(company, {
        recurrence: {
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          untilDate: "2099-12-31",
        },
      }),
  ],
  [
    "51 cleaners on a shift",
    "50 items",
    (company) =>
      buildShiftCreation(company, {
        cleanerIds: Array.from({ length: 51 }, () => randomUUID()),
      }),
  ],
  [
    "500,000 invalid weekdays",
    "7 items",
    (company) =>
      buildShiftCreation(company, {
        recurrence: {
          weekdays: Array(500_000).fill(0),
          untilDate: "2027-03-01",
        },
      }),
  ],
  [
    "analytics of 100 years",
    "2 years",
    () => ["GET", "/analytics?from=2000-01-01&to=2099-12-31"],
  ],
  ["a page of 201 items", "<=200", () => ["GET", "/sites?limit=201"]],
  [
    "an import over 5 MB",
    "5242880 bytes",
    () => buildImport(Buffer.alloc(5 * MEGABYTE + 1)),
  ],
  [
    "an import over 50 MB unpacked",
    "52428800 bytes",
    async () =>
      buildImport(
        await zipFiles({
          "xl/worksheets/sheet1.xml": " ".repeat(50 * MEGABYTE + 1),
        }),
      ),
  ],
  [
    "an import of 10,001 rows after a header of 500,000 combining marks",
    "10000 rows",
    () =>
      buildImport(`${MEMBER_HEADER},${UNORDERED_MARKS}${"\na".repeat(10_001)}`),
  ],
  [
    "an import of 2.5 million rows",
    "10000 rows",
    () => buildImport(MEMBER_HEADER + "\na".repeat(2_500_000)),
  ],
];
