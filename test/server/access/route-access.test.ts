import { expect } from "vitest";
import { createApiClient, sendRequest } from "../../support/api-client";
import { readPdfText, readXlsxSheets } from "../../support/documents";
import { test } from "../../support/server-test";
import { createAccessScenario, FORBIDDEN_CONTENT } from "./access-scenario";
import { buildRouteTable } from "./route-table";
import { ALL_CALLERS } from "./routes/callers";

// Reads come first and deletions last, so that each route finds its records.
const METHOD_ORDER = ["GET", "PUT", "PATCH", "POST", "DELETE"];
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function readResponseText({ headers, body }) {
  const contentType = headers.get("content-type") ?? "";
  if (contentType.includes("pdf")) {
    return readPdfText(body);
  }
  if (contentType.includes("spreadsheet")) {
    return JSON.stringify(await readXlsxSheets(body));
  }
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

function classifyStatus(status) {
  if ([401, 403, 404].includes(status)) {
    return "refused";
  }
  // A broken business rule is reported only after the caller has been admitted.
  return status < 300 || status === 409 || status === 422
    ? "admitted"
    : `status ${status}`;
}

function listRequests(companyId, records) {
  return Object.entries(buildRouteTable(records)).flatMap(
    ([
      route,
      [allowedCallers, { params = {}, query = {}, ...options } = {}],
    ]) => {
      const [method, pattern] = route.split(" ");
      const path = pattern
        .replace("~", `/v1/companies/${companyId}`)
        .replace(/{(\w+)}/g, (_match, name) => params[name]);
      const recordIds = Object.values(records).map(
        (record) => record.id ?? record,
      );
      const targetsRecords = JSON.stringify([params, options.body])
        .match(UUID)
        ?.some((id) => recordIds.includes(id));
      return [query].flat().map((values) => ({
        route,
        method,
        url: `${path}?${new URLSearchParams(values)}`,
        allowedCallers,
        records,
        targetsRecords,
        options,
      }));
    },
  );
}

test("the route table has an entry for every route of the OpenAPI document", async ({
  server,
}) => {
  const { related } = await createAccessScenario(server);
  const { body: document } = await sendRequest(server, "GET", "/openapi.json");

  const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) =>
        `${method.toUpperCase()} ${path.replace("/v1/companies/{companyId}", "~")}`,
    ),
  );

  expect(Object.keys(buildRouteTable(related)).sort()).toEqual(routes.sort());
});

test.for(ALL_CALLERS)(
  "no route gives the caller %s more than they may see or do",
  async (callerName, { server }) => {
    const { companyId, callers, related, unrelated } =
      await createAccessScenario(server);
    const requests = [unrelated, related]
      .flatMap((records) => listRequests(companyId, records))
      .sort(
        (first, second) =>
          METHOD_ORDER.indexOf(first.method) -
          METHOD_ORDER.indexOf(second.method),
      );
    const caller = createApiClient(server, {
      tokens: callers[callerName].tokens,
    });
    const violations = [];

    for (const {
      route,
      method,
      url,
      allowedCallers,
      records,
      targetsRecords,
      options,
    } of requests) {
      const response = await caller.request(method, url, options);
      const isOutOfScope =
        records === unrelated && targetsRecords && callerName !== "manager";
      const expectedOutcome =
        allowedCallers.includes(callerName) && !isOutOfScope
          ? "admitted"
          : "refused";
      if (classifyStatus(response.status) !== expectedOutcome) {
        violations.push(
          `${route}: expected ${expectedOutcome}, received ${response.status}`,
        );
      }

      const text = options.isSchema
        ? ""
        : (await readResponseText(response))
            .replace(UUID, "")
            .replace(/<style>.*<\/style>/s, "");
      const leaks = FORBIDDEN_CONTENT[callerName].flatMap(
        (pattern) => pattern.exec(text)?.[0] ?? [],
      );
      violations.push(...leaks.map((leak) => `${route}: contains "${leak}"`));
    }

    expect(violations).toEqual([]);
  },
);
