import { CLIENTS, MANAGERS, MEMBERS } from "./callers";
import { buildRecordRequest, RANGE } from "./request-parts";

const MONTH = { month: "2027-01" };

function listFormatQueries(query, formats) {
  return formats.map((format) => ({ ...query, format }));
}

/** The activity log, the reports and the client portal. */
export function buildReportRoutes({
  client,
  site,
  member,
  shift,
  damageReport,
}) {
  const clientRequest = buildRecordRequest(client);
  const shiftRequest = buildRecordRequest(shift);
  const damageRequest = buildRecordRequest(damageReport);
  const timesheetRequest = { params: { memberId: member.id } };

  return {
    "GET ~/activity-events": [MANAGERS, { query: { limit: 200 } }],

    "GET ~/analytics": [MANAGERS, { query: RANGE }],
    "GET ~/analytics/members": [MANAGERS, { query: RANGE }],
    "GET ~/analytics/sites": [MANAGERS, { query: RANGE }],
    "GET ~/analytics/export": [
      MANAGERS,
      {
        query: ["sites", "members"].flatMap((table) =>
          listFormatQueries({ ...RANGE, table }, ["csv", "xlsx"]),
        ),
      },
    ],
    "GET ~/timesheets": [MANAGERS, { query: RANGE }],
    "GET ~/timesheets/export": [
      MANAGERS,
      { query: listFormatQueries(RANGE, ["pdf", "xlsx"]) },
    ],
    "GET ~/timesheets/{memberId}": [
      MEMBERS,
      { ...timesheetRequest, query: RANGE },
    ],
    "GET ~/timesheets/{memberId}/export": [
      MEMBERS,
      { ...timesheetRequest, query: listFormatQueries(RANGE, ["pdf", "xlsx"]) },
    ],

    "GET ~/clients/{id}/statement": [
      MANAGERS,
      { ...clientRequest, query: MONTH },
    ],
    "GET ~/clients/{id}/statement/export": [
      MANAGERS,
      { ...clientRequest, query: listFormatQueries(MONTH, ["pdf", "xlsx"]) },
    ],

    "GET ~/portal/sites": [CLIENTS],
    "GET ~/portal/visits": [CLIENTS, { query: [{}, { siteId: site.id }] }],
    "GET ~/portal/visits/{id}": [[...CLIENTS, ...MANAGERS], shiftRequest],
    "GET ~/portal/visits/{id}/pdf": [[...CLIENTS, ...MANAGERS], shiftRequest],
    "PUT ~/portal/visits/{id}/rating": [
      CLIENTS,
      { ...shiftRequest, body: { stars: 5 } },
    ],
    "GET ~/portal/damage-reports": [
      CLIENTS,
      { query: [{}, { siteId: site.id }] },
    ],
    "GET ~/portal/damage-reports/{id}": [
      [...CLIENTS, ...MANAGERS],
      damageRequest,
    ],
    "GET ~/portal/damage-reports/{id}/pdf": [
      [...CLIENTS, ...MANAGERS],
      damageRequest,
    ],
  };
}
