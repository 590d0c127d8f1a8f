import { expect } from "vitest";
import { createApiClient } from "../../support/api-client";
import { readSignInCode } from "../../support/emails";
import { signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";

const EMAIL = "marta@example.com";

async function requestCode(server, body) {
  await createApiClient(server).post("/v1/auth/codes", {
    email: EMAIL,
    ...body,
  });
  return readSignInCode(server, EMAIL);
}

function submitCode(server, code, email = EMAIL) {
  return createApiClient(server).request("POST", "/v1/auth/sessions", {
    body: { email, code },
  });
}

function submitWrongCodes(server, correctCode, attemptCount) {
  const wrongCode = correctCode === "000000" ? "000001" : "000000";
  return Promise.all(
    Array.from({ length: attemptCount }, () => submitCode(server, wrongCode)),
  );
}

test("signs a new user in with the emailed code", async ({ server }) => {
  const { body: tokens } = await submitCode(server, await requestCode(server));

  const account = await createApiClient(server, { tokens }).get("/v1/me");

  expect(account).toMatchObject({ email: EMAIL, memberships: [] });
});

test("compares addresses trimmed and lower-cased", async ({ server }) => {
  const code = await requestCode(server, { email: " Marta@Example.com " });

  expect((await submitCode(server, code, "MARTA@example.com")).status).toBe(
    200,
  );
});

test("accepts a code typed with a space", async ({ server }) => {
  const code = await requestCode(server);

  expect(
    (await submitCode(server, `${code.slice(0, 3)} ${code.slice(3)}`)).status,
  ).toBe(200);
});

test("writes the email in the requested language", async ({ server }) => {
  const code = await requestCode(server, { language: "hr" });

  expect(server.mailer.sentEmails[0].subject).toBe(
    `${code} je vaš kod za Tidyshift`,
  );
});

test("stores no plaintext code", async ({ server }) => {
  const code = await requestCode(server);

  const rows = await server.database
    .selectFrom("signInCode")
    .selectAll()
    .execute();

  expect(JSON.stringify(rows)).not.toContain(code);
});

test("refuses a code that was already used", async ({ server }) => {
  const code = await requestCode(server);
  await submitCode(server, code);

  expect(await submitCode(server, code)).toMatchObject({
    status: 401,
    body: { code: "code_expired" },
  });
});

test.for([
  { ageSeconds: 599, expectedStatus: 200 },
  { ageSeconds: 600, expectedStatus: 401 },
])(
  "answers $expectedStatus to a code that is $ageSeconds seconds old",
  async ({ ageSeconds, expectedStatus }, { server }) => {
    const code = await requestCode(server);
    server.clock.advanceSeconds(ageSeconds);

    expect((await submitCode(server, code)).status).toBe(expectedStatus);
  },
);

test("refuses a code that was sent to another address", async ({ server }) => {
  const code = await requestCode(server);

  expect((await submitCode(server, code, "other@example.com")).status).toBe(
    401,
  );
});

test.for([
  { wrongAttemptCount: 4, expectedStatus: 200 },
  { wrongAttemptCount: 5, expectedStatus: 401 },
])(
  "answers $expectedStatus to the correct code after $wrongAttemptCount wrong attempts",
  async ({ wrongAttemptCount, expectedStatus }, { server }) => {
    const code = await requestCode(server);
    await submitWrongCodes(server, code, wrongAttemptCount);

    expect((await submitCode(server, code)).status).toBe(expectedStatus);
  },
);

test("compares only 5 of 20 concurrent attempts", async ({ server }) => {
  const responses = await submitWrongCodes(
    server,
    await requestCode(server),
    20,
  );

  expect(
    responses.filter(({ body }) => body.code === "invalid_code"),
  ).toHaveLength(5);
});

test("refuses a sixth code within 15 minutes", async ({ server }) => {
  await Promise.all(Array.from({ length: 5 }, () => requestCode(server)));

  await expect(requestCode(server)).rejects.toMatchObject({
    status: 429,
    code: "too_many_codes",
  });
});

test("refuses the correct code after 25 wrong attempts in a day", async ({
  server,
}) => {
  for (let index = 0; index < 5; index++) {
    await submitWrongCodes(server, await requestCode(server), 5);
  }
  server.clock.advanceSeconds(3600);

  const response = await submitCode(server, await requestCode(server));

  expect(response).toMatchObject({
    status: 429,
    body: { code: "too_many_attempts" },
  });
});

test("answers a known and an unknown address alike", async ({ server }) => {
  await signIn(server, EMAIL);
  const anonymous = createApiClient(server);

  const known = await anonymous.request("POST", "/v1/auth/codes", {
    body: { email: EMAIL },
  });
  const unknown = await anonymous.request("POST", "/v1/auth/codes", {
    body: { email: "unknown@example.com" },
  });

  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test("answers 503 when the mail server is unavailable", async ({ server }) => {
  server.mailer.isAvailable = false;

  await expect(requestCode(server)).rejects.toMatchObject({
    status: 503,
    code: "email_unavailable",
  });
});

test("keeps a delivered code valid when a resend fails", async ({ server }) => {
  const code = await requestCode(server);
  server.mailer.isAvailable = false;
  await Promise.allSettled([requestCode(server)]);

  expect((await submitCode(server, code)).status).toBe(200);
});
