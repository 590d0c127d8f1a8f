import { expect } from "vitest";
import { sendRequest } from "../../support/api-client";
import { readSignInCode } from "../../support/emails";
import { createTestCompany, signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";

function submitForm(server, fields) {
  return sendRequest(server, "POST", "/account/delete", {
    body: new URLSearchParams(fields),
    contentType: "application/x-www-form-urlencoded",
  });
}

async function submitBothSteps(server, email) {
  await submitForm(server, { email });
  return submitForm(server, { email, code: readSignInCode(server, email) });
}

async function getAccountStatus(user) {
  return (await user.request("GET", "/v1/me")).status;
}

test("states what an employer keeps, in the browser's language", async ({
  server,
}) => {
  const { body } = await sendRequest(server, "GET", "/account/delete", {
    headers: { "accept-language": "de" },
  });

  expect(body).toContain("Ein Arbeitgeber behält");
});

test("deletes the account with the emailed code", async ({ server }) => {
  const user = await signIn(server);

  const { body } = await submitBothSteps(server, user.email);

  expect(body).toContain("Account deleted");
  expect(await getAccountStatus(user)).toBe(401);
});

test("keeps the account and asks again after a wrong code", async ({
  server,
}) => {
  const user = await signIn(server);
  const { email } = user;
  await submitForm(server, { email });
  const code = readSignInCode(server, email) === "000000" ? "111111" : "000000";

  const { body } = await submitForm(server, { email, code });

  expect(body).toMatch(/name="code".*That code isn’t right/s);
  expect(await getAccountStatus(user)).toBe(200);
});

test("does not accept a code that was used to sign in", async ({ server }) => {
  const { email } = await signIn(server);

  const { body } = await submitForm(server, {
    email,
    code: readSignInCode(server, email),
  });

  expect(body).toContain("This code no longer works");
});

test("keeps the account of a company's only owner", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const { body } = await submitBothSteps(server, owner.email);

  expect(body).toContain("You’re the only owner of a company");
  expect(await getAccountStatus(owner)).toBe(200);
});

test("does not reveal before the code whether an address has an account", async ({
  server,
}) => {
  const { email } = await signIn(server);
  const unknownEmail = "nobody@example.com";

  const knownPage = await submitForm(server, { email });
  const unknownPage = await submitForm(server, { email: unknownEmail });

  expect(unknownPage.body.replaceAll(unknownEmail, email)).toBe(knownPage.body);
});

test("says after the code that an address has no account", async ({
  server,
}) => {
  const { body } = await submitBothSteps(server, "nobody@example.com");

  expect(body).toContain("No account found");
});

test.for(["", "nobody", "a\0b@example.com"])(
  "shows an error for the address %j",
  async (email, { server }) => {
    const { body } = await submitForm(server, { email });

    expect(body).toContain("Enter a valid email address.");
  },
);
