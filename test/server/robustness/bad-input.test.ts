import { randomUUID } from "node:crypto";
import { CompiledQuery, PostgresDriver } from "kysely";
import { afterEach, beforeEach, expect, vi } from "vitest";
import { sendRequest } from "../../support/api-client";
import { createRandom } from "../../support/seeded-random";
import { test } from "../../support/server-test";
import { SEED } from "./bad-values";
import { listRequestFields } from "./request-fields";
import { mutateRequest } from "./request-mutations";
import {
  createRobustnessScenario,
  listLoggedErrors,
  listValidRequests,
} from "./robustness-scenario";

const STORED_FRACTION = 0.3;
const OPTIONS = { timeout: 300_000 };

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["Date"] });
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Every request then finds the same records. Deferred constraints are still checked. */
function replaceCommitWithRollback() {
  return vi
    .spyOn(PostgresDriver.prototype, "commitTransaction")
    .mockImplementation(async (connection) => {
      await connection.executeQuery(
        CompiledQuery.raw("SET CONSTRAINTS ALL IMMEDIATE; ROLLBACK"),
      );
    });
}

function isRead({ route }) {
  return route.startsWith("GET");
}

async function generateRequests(server, companyId, records) {
  const { body: document } = await sendRequest(server, "GET", "/openapi.json");
  const recordIds = Object.values(records)
    .map((record) => record.id ?? record)
    .filter((id) => typeof id === "string");
  const requestsByRoute = new Map(
    listValidRequests(companyId, records).map((request) => [
      request.route,
      request,
    ]),
  );
  return [...requestsByRoute].flatMap(([route, request]) =>
    mutateRequest(request, listRequestFields(document, route), {
      random: createRandom(`${SEED} ${route}`),
      recordIds,
    }),
  );
}

async function listFailures({ sendRouteRequest }, requests) {
  const failures = [];
  for (const request of requests) {
    // Starts a new window of the rate limit, which reads the system's time rather than the server's clock.
    vi.advanceTimersByTime(60_000);
    const failure = await sendRouteRequest(request);
    if (failure) {
      failures.push(failure);
    }
  }
  return failures;
}

test("no read fails on bad input", OPTIONS, async ({ server }) => {
  const scenario = await createRobustnessScenario(server);
  const requests = await generateRequests(
    server,
    scenario.companyId,
    scenario.finishedRecords,
  );

  expect(await listFailures(scenario, requests.filter(isRead))).toEqual([]);
});

test("no write fails on bad input", OPTIONS, async ({ server }) => {
  const scenario = await createRobustnessScenario(server);
  const requests = await generateRequests(
    server,
    scenario.companyId,
    scenario.openRecords,
  );
  replaceCommitWithRollback();

  expect(
    await listFailures(
      scenario,
      requests.filter((request) => !isRead(request)),
    ),
  ).toEqual([]);
});

test(
  "no stored extreme value makes a later request or job fail",
  OPTIONS,
  async ({ server }) => {
    const scenario = await createRobustnessScenario(server);
    const { companyId, finishedRecords } = scenario;
    const random = createRandom(SEED);
    const writes = (await generateRequests(server, companyId, finishedRecords))
      .filter(({ route, body }) => /^(POST|PUT|PATCH) ~/.test(route) && body)
      .filter(() => random.pickBoolean(STORED_FRACTION))
      // A create with a repeated id would store nothing.
      .map((request) =>
        request.body.id
          ? { ...request, body: { ...request.body, id: randomUUID() } }
          : request,
      );
    const reads = listValidRequests(companyId, finishedRecords).filter(isRead);

    const failures = await listFailures(scenario, [...writes, ...reads]);
    await server.runJobs();

    expect([...failures, ...listLoggedErrors(server)]).toEqual([]);
  },
);
