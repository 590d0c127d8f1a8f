import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { sendRequest } from "../../support/api-client";
import { uploadTestPhoto } from "../../support/photos";
import { createTestShift, signIn } from "../../support/scenarios";
import { buildQueuedEvent } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";
import { createAccessScenario } from "../access/access-scenario";
import { buildRouteTable } from "../access/route-table";

/** Records that writes can still change: a series, an open entry with a running break, and an unattached photo. */
async function createOpenRecords(server, owner, finishedRecords) {
  const { site, cleaner } = finishedRecords;
  const currentShift = await createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("09:00"),
    end: toBerlinInstant("09:15"),
  });
  const shift = await createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("09:15"),
    end: toBerlinInstant("10:00"),
    recurrence: { weekdays: [1], untilDate: "2027-01-25" },
  });
  const timeEntry = await cleaner.clockIn(currentShift.id);
  const breakId = randomUUID();
  await cleaner.post(`/time-entries/${timeEntry.id}/breaks`, {
    id: breakId,
    ...buildQueuedEvent(server, currentShift.start),
  });
  return {
    ...finishedRecords,
    shift,
    timeEntry,
    breakId,
    photoId: await uploadTestPhoto(cleaner),
  };
}

function selectCallerName(allowedCallers) {
  return allowedCallers.includes("manager")
    ? "owner"
    : (allowedCallers[0] ?? "owner");
}

/** The valid requests of the route table, each with the name of a caller whom the route admits. */
export function listValidRequests(companyId, records) {
  return Object.entries(buildRouteTable(records)).flatMap(
    ([
      route,
      [allowedCallers, { params, query = {}, body, contentType } = {}],
    ]) =>
      [query].flat().map((queryValues) => ({
        route,
        // Only the uploader of a photo may attach it.
        callerName: body?.photoIds
          ? "cleaner"
          : selectCallerName(allowedCallers),
        params: { companyId, ...params },
        query: queryValues,
        body,
        contentType,
      })),
  );
}

/** A lone surrogate becomes the bytes that it would have in UTF-8, which are invalid. */
function encodeUrlValue(value) {
  return String(value)
    .split("\ud800")
    .map(encodeURIComponent)
    .join("%ED%A0%80");
}

function buildUrl({ route, params, query }) {
  const path = route
    .split(" ")[1]
    .replace("~", "/v1/companies/{companyId}")
    .replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(params[name]));
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  return `${path}?${parameters.join("&")}`;
}

export async function createRobustnessScenario(server) {
  const { companyId, callers, related } = await createAccessScenario(server);
  const {
    items: [{ email }],
  } = await callers.manager.get("/members?role=owner");
  const owner = await signIn(server, email);
  const admittedCallers = {
    owner,
    cleaner: callers.cleaner,
    client: callers.client,
  };
  // Refreshes the access tokens, which expired when the scenario moved the clock.
  await Promise.all(
    Object.values(admittedCallers).map((caller) => caller.get("/v1/me")),
  );

  /** Resolves to a description of the failure if the server did not handle the request. */
  async function sendRouteRequest(request) {
    const { route, callerName, body, contentType } = request;
    server.logLines.length = 0;
    const response = await sendRequest(
      server,
      route.split(" ")[0],
      buildUrl(request),
      {
        body,
        contentType,
        accessToken: admittedCallers[callerName].tokens.accessToken,
      },
    );
    const { status } = response;
    if (
      status < 500 &&
      !["rate_limited", "unauthenticated"].includes(response.body.code)
    ) {
      return undefined;
    }
    const input = inspect([request.params, request.query, body], {
      depth: 4,
      maxStringLength: 60,
      breakLength: Infinity,
      compact: true,
    });
    return `${route} answered ${status} (${listLoggedErrors(server)}) to ${input}`;
  }

  return {
    companyId,
    finishedRecords: related,
    openRecords: await createOpenRecords(server, owner, related),
    sendRouteRequest,
  };
}

export function listLoggedErrors(server) {
  return server.logLines.flatMap((line) => JSON.parse(line).err?.message ?? []);
}
