import { proposeSubstitutions } from "@tidyshift/domain/rules/substitution";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  areCompatible,
  areOverlapping,
  buildLocatedShift,
  buildStaffMember,
  buildVacancy,
  isAbsentOn,
  substitutionCaseArbitrary,
} from "../../support/substitution-cases";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const NOON_VACANCY = buildVacancy("noon", buildLocatedShift(12, 14));

/** Choices that a manager might make, possible or not. */
const choicesArbitrary = fc.uniqueArray(
  fc.record({
    shiftId: fc.nat(7).map(String),
    substituteId: fc.option(fc.nat(4).map(String)),
  }),
  { selector: ({ shiftId }) => shiftId },
);

function listSubstituteIds(vacancies, staff, choices) {
  return proposeSubstitutions(vacancies, staff, choices).map(
    ({ substitute }) => substitute?.member.id ?? null,
  );
}

/** Each filled shift, with its substitute and all their other shifts once the proposal is applied. */
function listFilledShifts({ vacancies, staff }, substituteIds) {
  return staff.flatMap((member) => {
    const ownVacancies = vacancies.filter(
      (_, index) => substituteIds[index] === member.id,
    );
    const allShifts = [member, ...ownVacancies].flatMap(({ shifts }) => shifts);
    return ownVacancies.map(({ date, shifts: [shift] }) => ({
      member,
      date,
      shift,
      otherShifts: allShifts.filter((other) => other !== shift),
    }));
  });
}

function listProposedShifts(testCase, choices) {
  return listFilledShifts(
    testCase,
    listSubstituteIds(testCase.vacancies, testCase.staff, choices),
  );
}

function hasOverlap({ shift, otherShifts }) {
  return otherShifts.some((other) => areOverlapping(shift, other));
}

test("never gives a member overlapping shifts, whatever the manager chooses", () => {
  const property = fc.property(
    substitutionCaseArbitrary,
    choicesArbitrary,
    (testCase, choices) => {
      expect(listProposedShifts(testCase, choices).filter(hasOverlap)).toEqual(
        [],
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("never uses an absent member, whatever the manager chooses", () => {
  const property = fc.property(
    substitutionCaseArbitrary,
    choicesArbitrary,
    (testCase, choices) => {
      expect(
        listProposedShifts(testCase, choices).filter(({ member, date }) =>
          isAbsentOn(member, date),
        ),
      ).toEqual([]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("leaves every proposed substitute time to travel", () => {
  const property = fc.property(substitutionCaseArbitrary, (testCase) => {
    for (const { shift, otherShifts } of listProposedShifts(testCase)) {
      expect(
        otherShifts.filter((other) => !areCompatible(shift, other)),
      ).toEqual([]);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("offers only alternatives that fit the rest of the proposal", () => {
  const property = fc.property(substitutionCaseArbitrary, (testCase) => {
    const { vacancies, staff } = testCase;
    const [, ...otherIds] = listSubstituteIds(vacancies, staff);

    for (const { member } of proposeSubstitutions(vacancies, staff)[0]
      .alternatives) {
      expect(
        listFilledShifts(testCase, [member.id, ...otherIds]).filter(hasOverlap),
      ).toEqual([]);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("does not mutate its arguments", () => {
  const property = fc.property(substitutionCaseArbitrary, (testCase) => {
    const originalCase = structuredClone(testCase);

    proposeSubstitutions(testCase.vacancies, testCase.staff);

    expect(testCase).toEqual(originalCase);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.for([
  {
    order: "the weekly limit above knowing the site",
    worse: { weeklyLimitSeconds: 7199, workedSiteIds: [NOON_VACANCY.siteId] },
    better: { weeklyLimitSeconds: 7200 },
  },
  {
    order: "knowing the site above distance",
    worse: { shifts: [buildLocatedShift(8, 10, 1)] },
    better: {
      shifts: [buildLocatedShift(8, 10, 9)],
      workedSiteIds: [NOON_VACANCY.siteId],
    },
  },
  {
    order: "distance above fewer hours",
    worse: { shifts: [buildLocatedShift(9, 10, 5)] },
    better: {
      shifts: [buildLocatedShift(6, 10, 9), buildLocatedShift(15, 18, 1)],
    },
  },
  {
    order: "a known distance above a day without shifts",
    worse: { shifts: [buildLocatedShift(30, 31, 0)] },
    better: { shifts: [buildLocatedShift(8, 10, 9)] },
  },
  {
    order: "fewer hours first when all else is equal",
    worse: { shifts: [buildLocatedShift(30, 34)] },
    better: {
      shifts: [buildLocatedShift(30, 32), buildLocatedShift(170, 180)],
    },
  },
])("ranks $order", ({ worse, better }) => {
  const staff = [
    buildStaffMember("worse", worse),
    buildStaffMember("better", better),
  ];

  expect(listSubstituteIds([NOON_VACANCY], staff)).toEqual(["better"]);
});

test.for([
  { otherShift: [9, 11, 25], expectedId: "ana" },
  { otherShift: [9, 11, 25.1], expectedId: null },
  { otherShift: [14.5, 16, 12.5], expectedId: "ana" },
  { otherShift: [14.5, 16, 12.6], expectedId: null },
  { otherShift: [10, 12, 0], expectedId: "ana" },
  { otherShift: [10, 12, null], expectedId: "ana" },
])(
  "proposes $expectedId for 12:00–14:00 beside a shift with start, end and km $otherShift",
  ({ otherShift, expectedId }) => {
    const staff = [
      buildStaffMember("ana", { shifts: [buildLocatedShift(...otherShift)] }),
    ];

    expect(listSubstituteIds([NOON_VACANCY], staff)).toEqual([expectedId]);
  },
);

test("requires time to travel across midnight", () => {
  const vacancy = buildVacancy("night", buildLocatedShift(24, 26));
  const staff = [
    buildStaffMember("ana", { shifts: [buildLocatedShift(22, 23.75, 10)] }),
  ];

  expect(listSubstituteIds([vacancy], staff)).toEqual([null]);
});

test("fills the shift with the fewest candidates first", () => {
  const laterVacancy = buildVacancy("later", buildLocatedShift(13, 16));
  const staff = [
    buildStaffMember("ana", { workedSiteIds: [NOON_VACANCY.siteId] }),
    buildStaffMember("ivan", { shifts: [buildLocatedShift(15, 17)] }),
  ];

  expect(listSubstituteIds([NOON_VACANCY, laterVacancy], staff)).toEqual([
    "ivan",
    "ana",
  ]);
});

test("counts proposed shifts towards the weekly limit", () => {
  const tuesdayVacancy = buildVacancy("tuesday", buildLocatedShift(36, 38));
  const workedSiteIds = [NOON_VACANCY.siteId, tuesdayVacancy.siteId];
  const staff = [
    buildStaffMember("ana", { weeklyLimitSeconds: 3 * 3600, workedSiteIds }),
    buildStaffMember("ivan"),
  ];

  expect(listSubstituteIds([NOON_VACANCY, tuesdayVacancy], staff)).toEqual([
    "ana",
    "ivan",
  ]);
});

test("keeps the earlier of two conflicting choices and proposes anew for the other", () => {
  const laterVacancy = buildVacancy("later", buildLocatedShift(13, 16));
  const staff = [buildStaffMember("ana"), buildStaffMember("ivan")];
  const choices = [
    { shiftId: "later", substituteId: "ana" },
    { shiftId: "noon", substituteId: "ana" },
  ];

  expect(
    listSubstituteIds([NOON_VACANCY, laterVacancy], staff, choices),
  ).toEqual(["ivan", "ana"]);
});
