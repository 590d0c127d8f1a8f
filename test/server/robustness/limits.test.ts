import { expect } from "vitest";
import { sendRequest } from "../../support/api-client";
import { createStaffedCompany } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { OVER_LIMIT_REQUESTS } from "./over-limit-requests";
import { listRequestFields } from "./request-fields";

test.for(OVER_LIMIT_REQUESTS)(
  "refuses %s and names the limit",
  async ([, expectedLimit, buildRequest], { server }) => {
    const company = await createStaffedCompany(server);

    const { status, body } = await company.owner.request(
      ...(await buildRequest(company)),
    );

    expect(status).toBeOneOf([400, 413, 422]);
    expect(body.message).toContain(expectedLimit);
  },
);

// Validation builds an issue for each invalid item, and 1 MB of them exhausts the heap.
test("every list in a request body has a maximum length", async ({
  server,
}) => {
  const { body: document } = await sendRequest(server, "GET", "/openapi.json");

  const unlimitedLists = Object.entries(document.paths)
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method} ${path}`),
    )
    .flatMap((route) =>
      listRequestFields(document, route)
        .filter(({ schema }) => schema.items && schema.maxItems === undefined)
        .map(({ path }) => `${route}: ${path.join(".")}`),
    );

  expect(unlimitedLists).toEqual([]);
});
