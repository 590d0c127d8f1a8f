import { toBerlinInstant } from "../../../support/times";
import { MANAGERS, MEMBERS } from "./callers";
import { addId, buildRecordRequest, RANGE } from "./request-parts";

const EVENING = {
  start: toBerlinInstant("20:00"),
  end: toBerlinInstant("21:00"),
};

/** Shifts, absences, substitutions and closures. */
export function buildScheduleRoutes({ site, member, shift, absence }) {
  const shiftRequest = buildRecordRequest(shift);
  const absenceRequest = buildRecordRequest(absence);
  const handover = { source: { leavingMemberId: member.id }, items: [] };
  const closure = { ...RANGE, siteIds: [site.id] };

  return {
    "GET ~/dashboard": [MANAGERS],
    "GET ~/shifts": [
      MEMBERS,
      {
        query: [
          RANGE,
          { ...RANGE, cleanerId: member.id },
          { ...RANGE, siteId: site.id },
        ],
      },
    ],
    "POST ~/shifts": [
      MANAGERS,
      {
        body: addId({ siteId: site.id, cleanerIds: [member.id], ...EVENING }),
      },
    ],
    "GET ~/shifts/{id}": [MEMBERS, shiftRequest],
    "PATCH ~/shifts/{id}": [MANAGERS, { ...shiftRequest, body: {} }],
    "POST ~/shifts/{id}/cancel": [MANAGERS, shiftRequest],
    "POST ~/shifts/{id}/restore": [MANAGERS, shiftRequest],
    "POST ~/shifts/{id}/extend": [
      MANAGERS,
      { ...shiftRequest, body: { untilDate: "2027-03-01" } },
    ],
    "POST ~/shifts/{id}/rating/acknowledge": [MANAGERS, shiftRequest],
    "GET ~/schedule/cleaners": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/sites": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/unassigned": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/summary": [MANAGERS, { query: RANGE }],
    "GET ~/schedule/availability": [MANAGERS, { query: EVENING }],

    "GET ~/absences": [MEMBERS, { query: [{}, { memberId: member.id }] }],
    "POST ~/absences": [
      MEMBERS,
      { body: addId({ ...RANGE, memberId: member.id, kind: "sick" }) },
    ],
    "GET ~/absences/{id}": [MEMBERS, absenceRequest],
    "PATCH ~/absences/{id}": [MANAGERS, { ...absenceRequest, body: {} }],
    "DELETE ~/absences/{id}": [MANAGERS, absenceRequest],
    "GET ~/absences/{id}/substitutions": [MANAGERS, absenceRequest],
    "POST ~/absences/{id}/substitutions": [
      MANAGERS,
      { ...absenceRequest, body: { items: [] } },
    ],
    "POST ~/substitutions/preview": [MANAGERS, { body: handover }],
    "POST ~/substitutions": [MANAGERS, { body: handover }],
    "POST ~/closures/preview": [MANAGERS, { body: closure }],
    "POST ~/closures": [MANAGERS, { body: closure }],
  };
}
