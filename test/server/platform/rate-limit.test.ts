import { expect } from "vitest";
import { createApiClient } from "../../support/api-client";
import { signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";

const REJECTION = { status: 429, code: "rate_limited" };

/** The request fails its validation, so it needs no database. */
async function countAdmittedRequests(user, requestCount) {
  let admittedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const { status } = await user.request("POST", "/v1/auth/codes", {
      body: {},
    });
    admittedCount += status === 400 ? 1 : 0;
  }
  return admittedCount;
}

test("refuses the 601st anonymous request of an address in a minute", async ({
  server,
}) => {
  const anonymous = createApiClient(server);

  expect(await countAdmittedRequests(anonymous, 600)).toBe(600);
  await expect(anonymous.get("/v1/me")).rejects.toMatchObject(REJECTION);
});

test("refuses a user's 601st request in a minute", async ({ server }) => {
  // Signing in sends the user's first request.
  const user = await signIn(server);

  expect(await countAdmittedRequests(user, 599)).toBe(599);
  await expect(user.get("/v1/me")).rejects.toMatchObject(REJECTION);
});

test("admits a user while another at the same address is over the limit", async ({
  server,
}) => {
  await countAdmittedRequests(await signIn(server), 600);

  const teammate = await signIn(server);

  expect(await teammate.get("/v1/me")).toMatchObject({ email: teammate.email });
});
