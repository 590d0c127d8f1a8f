import { createDatabase } from "@tidyshift/server/db/database";
import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import { sendRequest } from "../../support/api-client";
import { readInviteCode } from "../../support/emails";
import { createTestCompany, createTestMember } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { startTestServer } from "../../support/test-server";
import { findUnusedPort } from "../../support/unused-port";

async function startServerWithoutDatabase(databaseUrl) {
  const unreachableUrl = `postgres://127.0.0.1:${await findUnusedPort()}/tidyshift`;
  const server = await startTestServer(databaseUrl, ({ logger }) => ({
    database: createDatabase(unreachableUrl, logger),
  }));
  onTestFinished(server.close);
  return server;
}

test("reports health while PostgreSQL answers", async ({ server }) => {
  expect((await sendRequest(server, "GET", "/health")).status).toBe(200);
});

test("fails the health check while PostgreSQL is unreachable", async ({
  databaseUrl,
}) => {
  const server = await startServerWithoutDatabase(databaseUrl);

  expect((await sendRequest(server, "GET", "/health")).status).toBe(503);
});

test("answers a request with 503 while PostgreSQL is unreachable", async ({
  databaseUrl,
}) => {
  const server = await startServerWithoutDatabase(databaseUrl);

  const response = await sendRequest(server, "POST", "/v1/auth/refresh", {
    body: { refreshToken: "token" },
  });

  expect(response).toMatchObject({
    status: 503,
    body: { code: "service_unavailable" },
  });
});

test("limits statements to 10 seconds", async ({ server }) => {
  const { rows } = await sql`SHOW statement_timeout`.execute(server.database);

  expect(rows).toEqual([{ statementTimeout: "10s" }]);
});

test("serves the OpenAPI document", async ({ server }) => {
  const { body } = await sendRequest(server, "GET", "/openapi.json");

  expect(body.paths).toHaveProperty([
    "/v1/companies/{companyId}/shifts/{id}/clock-in",
  ]);
});

test("names the invalid field of a request", async ({ server }) => {
  const response = await sendRequest(server, "POST", "/v1/auth/codes", {
    body: { email: "marta" },
  });

  expect(response).toMatchObject({
    status: 400,
    body: {
      code: "validation_failed",
      details: { issues: [{ field: "email" }] },
    },
  });
});

test("answers 400 to malformed JSON", async ({ server }) => {
  const response = await sendRequest(server, "POST", "/v1/auth/codes", {
    body: "{",
    contentType: "application/json",
  });

  expect(response).toMatchObject({
    status: 400,
    body: { code: "validation_failed" },
  });
});

test("answers 413 to a JSON body over 1 MB", async ({ server }) => {
  const response = await sendRequest(server, "POST", "/v1/auth/codes", {
    body: { email: "a".repeat(1024 * 1024) },
  });

  expect(response).toMatchObject({
    status: 413,
    body: { code: "payload_too_large" },
  });
});

test("answers an unknown route in the error format", async ({ server }) => {
  expect(await sendRequest(server, "GET", "/v1/unknown")).toMatchObject({
    status: 404,
    body: { code: "not_found" },
  });
});

test("answers 401 before validating an anonymous request", async ({
  server,
}) => {
  expect(
    (await sendRequest(server, "POST", "/v1/companies", { body: {} })).status,
  ).toBe(401);
});

test.for(["A\u0000B", "A\ud800B"])(
  "refuses the unstorable text %j",
  async (name, { server }) => {
    const { owner } = await createTestCompany(server);

    await expect(createTestMember(owner, { name })).rejects.toMatchObject({
      details: { issues: [{ field: "name", rule: "invalid_character" }] },
    });
  },
);

test("refuses a cursor that no page returned", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(owner.get("/members?cursor=abc")).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ field: "cursor" }] },
  });
});

test("logs requests without tokens, codes or addresses", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  const inviteCode = await readInviteCode(server, member.email);
  await sendRequest(server, "GET", `/invite/${inviteCode}`);

  const log = server.logLines.join("");
  const secrets = [
    owner.tokens.accessToken,
    owner.tokens.refreshToken,
    owner.email,
    inviteCode,
  ];

  expect(log).toContain("/invite/:inviteCode");
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test("forbids caching a company's data", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const { headers } = await owner.request("GET", "/sites");

  expect(headers.get("cache-control")).toBe("no-store");
});
