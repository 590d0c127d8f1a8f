import { UNKNOWN_ID } from "./request-fields";

export const SEED = process.env.BAD_INPUT_SEED ?? "1";

export const WRONG_TYPES = [
  null,
  true,
  0,
  -1.5,
  1e308,
  "",
  "x",
  "\0",
  "\ud800",
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
];

const TEXTS = [
  "",
  " ",
  "a\0b",
  "a\ud800",
  "\u0301",
  "\u200b\u202e",
  "👩‍👩‍👧 مرحبا",
  "a\r\nb",
  `%_\\'"<&{{$t(`,
  "constructor",
];
// Under case folding and Unicode normalization, the last two grow to several characters.
const REPEATED_TEXTS = ["a ", "W", "\ufdfa", "\ufb2c"];
const NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e39, -1e308];
const YEAR_ZERO = "0000-01-01T00:00:00Z";
const INSTANTS = [
  YEAR_ZERO,
  "0000-01-01T00:00:00+23:59",
  "1970-01-01T00:00:00Z",
  "2000-01-01T00:00:00+23:59",
  "2099-12-31T23:59:59-23:59",
  "9999-12-31T23:59:59-23:59",
  "2027-01-12T05:30:00+23:59",
  `2027-01-11T05:30:00.${"9".repeat(200)}Z`,
  "2027-02-30T00:00:00Z",
  "2027-01-11T23:59:60Z",
  "2027-01-11T06:00:00",
];

const VALUES_BY_FORMAT = {
  string: TEXTS,
  number: NUMBERS,
  integer: NUMBERS,
  boolean: [true, false],
  uuid: [UNKNOWN_ID, "00000000-0000-0000-0000-000000000000"],
  email: [
    "a\0@example.com",
    "a@example.com\r\nb@example.com",
    `${"a".repeat(240)}@example.com`,
  ],
  date: [
    "0000-01-01",
    "2000-01-01",
    "2099-12-31",
    "9999-12-31",
    "2027-02-30",
    "2027-13-01",
    "20",
  ],
  "date-time": INSTANTS,
};

const CURSORS = [
  null,
  ["a\0", UNKNOWN_ID],
  ["", UNKNOWN_ID],
  ["9".repeat(30), "", UNKNOWN_ID],
  ["Infinity", "", UNKNOWN_ID],
  ...[
    YEAR_ZERO,
    "2027-01-11T00:00:00+23:59",
    `2027-01-11T00:00:00.${"9".repeat(200)}Z`,
    "0000-01-01",
  ].flatMap((time) => [
    [time, UNKNOWN_ID],
    [time, "9".repeat(18)],
    [0, time, UNKNOWN_ID],
  ]),
].map((values) => Buffer.from(JSON.stringify(values)).toString("base64url"));

/** Strings whose syntax the OpenAPI document does not state. */
const VALUES_BY_NAME = [
  [/^cursor$/, CURSORS],
  [/^month$/, ["0000-01", "2000-01", "2099-12", "2027-13"]],
  [
    /^timezone$/,
    [
      "Pacific/Kiritimati",
      "Etc/GMT+12",
      "EUROPE/BERLIN",
      "PST",
      "SystemV/AST4",
      "US/Pacific-New",
      "+01:00",
    ],
  ],
  [/^(currency|country|deviceCountry)$/, ["ZZZ", "ZZ", "ß"]],
  [/Time$/, ["00:00", "23:59", "24:00"]],
  [/phone$/i, ["+", `+${"9".repeat(199)}`]],
  [
    /^(pricePerVisit|hourlyCost)$/,
    ["0", "9999999999.99", "99999999999", "-1", "1e9", "NaN"],
  ],
];

function listBoundaryValues({ minimum, maximum, maxLength, items }) {
  return [
    ...(minimum === undefined ? [] : [minimum]),
    ...(maximum === undefined ? [] : [maximum]),
    ...(maxLength === undefined
      ? []
      : REPEATED_TEXTS.map((text) => "".padEnd(maxLength, text))),
    ...(items === undefined ? [] : [[], [UNKNOWN_ID, UNKNOWN_ID]]),
  ];
}

/** Values of the field's own type, which are the ones most likely to pass validation and fail later. */
export function listExtremeValues({ path, schema }) {
  if (schema.enum) {
    return [...schema.enum, "constructor"];
  }
  const [, namedValues = []] =
    VALUES_BY_NAME.find(([pattern]) => pattern.test(path.at(-1))) ?? [];
  return [
    ...(VALUES_BY_FORMAT[schema.format] ?? [{}]),
    ...namedValues,
    ...listBoundaryValues(schema),
  ];
}
