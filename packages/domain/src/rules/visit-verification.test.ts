import { expect, test } from "vitest";
import { isVisitVerified } from "./visit-verification";

function buildEntry(overrides) {
  return { status: "accepted", flags: [], editedBy: null, ...overrides };
}

test("verifies a visit whose clock-ins were all inside the geofence", () => {
  expect(isVisitVerified([buildEntry(), buildEntry()])).toBe(true);
});

test.for([
  "outside_fence",
  "no_location",
  "no_site_pin",
  "mock_location",
  "manual",
  "auto_closed",
])("does not verify a visit with one entry flagged %s", (flag) => {
  expect(isVisitVerified([buildEntry(), buildEntry({ flags: [flag] })])).toBe(
    false,
  );
});

test.for(["late", "clock_out_outside_fence"])(
  "verifies a visit with an entry flagged %s",
  (flag) => {
    expect(isVisitVerified([buildEntry({ flags: [flag] })])).toBe(true);
  },
);

test("does not verify a visit with a corrected entry", () => {
  expect(isVisitVerified([buildEntry({ editedBy: "manager-id" })])).toBe(false);
});

test("ignores a voided entry", () => {
  const voidedEntry = buildEntry({ status: "voided", flags: ["manual"] });

  expect(isVisitVerified([buildEntry(), voidedEntry])).toBe(true);
});

test("does not verify a visit without an accepted entry", () => {
  expect(isVisitVerified([buildEntry({ status: "pending" })])).toBe(false);
});
