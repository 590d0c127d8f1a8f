import fc from "fast-check";
import { expect, test } from "vitest";
import { findFreeDelaySeconds, listOverlaps } from "./overlap";

const SEED = 20270111;
const HOUR_MILLISECONDS = 3_600_000;

function buildAssignment(memberId, startHour, durationHours) {
  return {
    shiftId: `${memberId}:${startHour}`,
    memberId,
    start: new Date(startHour * HOUR_MILLISECONDS),
    end: new Date((startHour + durationHours) * HOUR_MILLISECONDS),
  };
}

function buildCrewShift(startHour) {
  return [
    buildAssignment("ana", startHour, 2),
    buildAssignment("ivan", startHour, 2),
  ];
}

function countOverlapsByPairs(requested, existing) {
  return requested.flatMap(({ memberId, start, end }) =>
    existing.filter(
      (other) =>
        other.memberId === memberId && other.start < end && start < other.end,
    ),
  ).length;
}

const existingArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom("ana", "ivan", "luka"),
      fc.nat(20),
      fc.integer({ min: 1, max: 6 }),
    )
    .map((fields) => buildAssignment(...fields)),
);

test("finds as many overlaps as comparing every pair", () => {
  const property = fc.property(
    existingArbitrary,
    fc.nat(20),
    (existing, startHour) => {
      const requested = buildCrewShift(startHour);

      expect(listOverlaps(requested, existing)).toHaveLength(
        countOverlapsByPairs(requested, existing),
      );
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test("finds the same free time as trying every hour", () => {
  const property = fc.property(
    existingArbitrary,
    fc.nat(20),
    (existing, startHour) => {
      const expectedHours = [0, 1, 2, 3, 4, 5].find(
        (hours) =>
          countOverlapsByPairs(buildCrewShift(startHour + hours), existing) ===
          0,
      );

      expect(
        findFreeDelaySeconds(buildCrewShift(startHour), existing, 6 * 3600),
      ).toBe(expectedHours === undefined ? null : expectedHours * 3600);
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 500 });
});
