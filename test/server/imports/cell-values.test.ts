import {
  createDateParser,
  inferDateOrder,
} from "@tidyshift/server/modules/imports/cells/date-cells";
import {
  parseAmountCell,
  parseCoordinateCell,
  parsePhoneCell,
} from "@tidyshift/server/modules/imports/cells/number-cells";
import {
  parseEmailCell,
  parseRoleCell,
} from "@tidyshift/server/modules/imports/cells/text-cells";
import { parseTimeCell } from "@tidyshift/server/modules/imports/cells/time-cells";
import { createWeekdayParser } from "@tidyshift/server/modules/imports/cells/weekday-cells";
import { expect, test } from "vitest";

test.for([
  ["6", "06:00"],
  ["0630", "06:30"],
  ["06:30:00", "06:30"],
  ["6.30 Uhr", "06:30"],
  ["6 h 30", "06:30"],
  ["18h", "18:00"],
  ["6:30 p.m.", "18:30"],
  ["12 AM", "00:00"],
  ["12:15 PM", "12:15"],
  ["24:00", "00:00"],
  [0.25, "06:00"],
  [18, "18:00"],
])("reads the time %s as %s", ([cell, value]) => {
  expect(parseTimeCell(cell)).toEqual({ value });
});

test.for(["24:30", "6:75", "13 pm", "6,5", 6.5, "6-8", "morning"])(
  "refuses the time %s",
  (cell) => {
    expect(parseTimeCell(cell)).toEqual({ code: "invalid_time" });
  },
);

test.for([
  "2027-02-01",
  "2027/2/1",
  "2027-02-01T00:00:00",
  "20270201",
  "01.02.2027",
  "1. 2. 2027.",
  "1.2.27",
  "01-Feb-27",
  "February 1st, 2027",
  "Montag, 1. Februar 2027",
  "1er févr. 2027",
  "1 de febrero de 2027",
  "1. veljače 2027.",
  46419,
])("reads the date %s as 1 February", (cell) => {
  expect(createDateParser(undefined)(cell)).toEqual({ value: "2027-02-01" });
});

test.for(["31.02.2027", "1.2.", "Feb 2027", "1.2.1927", "soon"])(
  "refuses the date %s",
  (cell) => {
    expect(createDateParser("dayFirst")(cell)).toEqual({
      code: "invalid_date",
    });
  },
);

test.for([
  [["31/12/2027"], "en", { value: "2027-02-01" }],
  [["12/31/2027"], "fr", { value: "2027-01-02" }],
  [[], "fr", { value: "2027-02-01" }],
  [[], "en", { code: "ambiguous_date" }],
  [["31/12/2027", "12/31/2027"], "fr", { code: "ambiguous_date" }],
])(
  "reads 01/02/2027 beside %j in %s as %j",
  ([otherCells, language, expected]) => {
    const parseDate = createDateParser(inferDateOrder(otherCells, language));

    expect(parseDate("01/02/2027")).toEqual(expected);
  },
);

test.for([
  ["FRI, mon; Wed.", [1, 3, 5]],
  ["Mon-Wed-Fri", [1, 3, 5]],
  ["Tuesdays and Thursdays", [2, 4]],
  ["Mo–Mi, Fr", [1, 2, 3, 5]],
  ["Mon\u2011Wed", [1, 2, 3]],
  ["Mo \u2212 Mi", [1, 2, 3]],
  ["Mon..Wed", [1, 2, 3]],
  ["Mon … Wed", [1, 2, 3]],
  ["lun > mer", [1, 2, 3]],
  ["Mon → Wed", [1, 2, 3]],
  ["Sat to Mon", [1, 6, 7]],
  ["du lundi au mercredi", [1, 2, 3]],
  ["L, X y V", [1, 3, 5]],
  ["martedì e giovedì", [2, 4]],
  ["segunda-feira a quarta-feira", [1, 2, 3]],
  ["2ª e 4ª", [1, 3]],
  ["uto, čet", [2, 4]],
  ["torek in sobota", [2, 6]],
  ["1,3,5", [1, 3, 5]],
  ["täglich", [1, 2, 3, 4, 5, 6, 7]],
])("reads the weekdays %s as %j", async ([cell, value]) => {
  const parseWeekdays = await createWeekdayParser([cell], "en");

  expect(parseWeekdays(cell)).toEqual({ value });
});

test.for([
  [["Mo, Fr"], "es", { value: [4] }],
  [[], "es", { value: [7] }],
  [[], "en", { code: "ambiguous_weekdays" }],
])(
  "reads the weekday Do beside %j in %s as %j",
  async ([otherCells, language, expected]) => {
    const parseWeekdays = await createWeekdayParser(
      ["Do", ...otherCells],
      language,
    );

    expect(parseWeekdays("Do")).toEqual(expected);
  },
);

test.for([
  ["L, M, V", "es", { value: [1, 2, 5] }],
  ["L, M, V", "fr", { code: "ambiguous_weekdays" }],
  ["L, M, V", "it", { code: "ambiguous_weekdays" }],
  ["M-S", "en", { code: "ambiguous_weekdays" }],
  ["D", "de", { code: "ambiguous_weekdays" }],
  ["M, W, F", "en", { value: [1, 3, 5] }],
])("reads the initials %s in %s as %j", async ([cell, language, expected]) => {
  const parseWeekdays = await createWeekdayParser([cell], language);

  expect(parseWeekdays(cell)).toEqual(expected);
});

test.for(["every 2nd Monday", "Mo 14-tägig", "1. Montag", "Mon-", "8"])(
  "refuses the weekdays %s",
  async (cell) => {
    const parseWeekdays = await createWeekdayParser([cell], "en");

    expect(parseWeekdays(cell)).toEqual({ code: "invalid_weekdays" });
  },
);

test.for([
  ["80,50 €", "en-GB", { value: "80.50" }],
  ["1.250", "de-DE", { value: "1250.00" }],
  ["1.250", "en-GB", { code: "ambiguous_amount" }],
  [33.333, "de-DE", { value: "33.33" }],
  [-5, "de-DE", { code: "invalid_amount" }],
])("reads the amount %j in %s as %j", ([cell, locale, expected]) => {
  expect(parseAmountCell(cell, locale)).toEqual(expected);
});

test.for([
  ["45,8121", { value: 45.8121 }],
  ["−33.9", { value: -33.9 }],
  ["33.9° S", { value: -33.9 }],
  ["458.121", { code: "invalid_coordinate" }],
  ["15.9 E", { code: "invalid_coordinate" }],
])("reads the latitude %s as %j", ([cell, expected]) => {
  expect(parseCoordinateCell(cell, "latitude")).toEqual(expected);
});

test.for(["091 555 0142", "'+385 91 555 0142", 915550142, 385915550142])(
  "reads the Croatian phone number %j",
  (cell) => {
    expect(parsePhoneCell(cell, "HR")).toEqual({ value: "+385915550142" });
  },
);

test.for([
  [385915550142, "+385915550142"],
  [48601234567, "+48601234567"],
  [40721234567, "+40721234567"],
  [4915712345678, "+4915712345678"],
  [15712345678, "+4915712345678"],
  [30123456789, "+4930123456789"],
])("reads the numeric phone cell %s in Germany as %s", ([cell, value]) => {
  expect(parsePhoneCell(cell, "DE")).toEqual({ value });
});

test("reads an email address that was copied with its name", () => {
  expect(parseEmailCell("Ana Horvat <Ana@Example.com>")).toEqual({
    value: "ana@example.com",
  });
});

test.for([
  ["REINIGUNGSKRAFT", "cleaner"],
  ["čistačica", "cleaner"],
  ["Responsable", "manager"],
])("reads the role %s as %s", ([cell, value]) => {
  expect(parseRoleCell(cell)).toEqual({ value });
});
