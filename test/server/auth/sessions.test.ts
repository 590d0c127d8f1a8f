import { expect } from "vitest";
import { createApiClient, sendRequest } from "../../support/api-client";
import { signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";

const REJECTION = { status: 401, code: "invalid_refresh_token" };

function refreshTokens(server, { refreshToken }) {
  return createApiClient(server).post("/v1/auth/refresh", { refreshToken });
}

async function getAccountStatus(server, { accessToken }) {
  return (await sendRequest(server, "GET", "/v1/me", { accessToken })).status;
}

test("refuses an access token after 15 minutes", async ({ server }) => {
  const { tokens } = await signIn(server);
  server.clock.advanceSeconds(15 * 60);

  expect(await getAccountStatus(server, tokens)).toBe(401);
});

test("refuses an access token with another token's signature", async ({
  server,
}) => {
  const [header, payload] = (await signIn(server)).tokens.accessToken.split(
    ".",
  );
  const otherSignature = (await signIn(server)).tokens.accessToken.split(
    ".",
  )[2];

  expect(
    await getAccountStatus(server, {
      accessToken: `${header}.${payload}.${otherSignature}`,
    }),
  ).toBe(401);
});

test("rotates the refresh token on use", async ({ server }) => {
  const { tokens } = await signIn(server);

  const rotatedTokens = await refreshTokens(server, tokens);

  expect(rotatedTokens.refreshToken).not.toBe(tokens.refreshToken);
  expect(await getAccountStatus(server, rotatedTokens)).toBe(200);
});

test("accepts the previous refresh token while its successor is unused", async ({
  server,
}) => {
  const { tokens } = await signIn(server);
  await refreshTokens(server, tokens);

  const retriedTokens = await refreshTokens(server, tokens);

  expect(
    await getAccountStatus(server, await refreshTokens(server, retriedTokens)),
  ).toBe(200);
});

test("revokes the family when a token is reused after its successor was used", async ({
  server,
}) => {
  const { tokens: firstTokens } = await signIn(server);
  const thirdTokens = await refreshTokens(
    server,
    await refreshTokens(server, firstTokens),
  );

  await expect(refreshTokens(server, firstTokens)).rejects.toMatchObject(
    REJECTION,
  );

  await expect(refreshTokens(server, thirdTokens)).rejects.toMatchObject(
    REJECTION,
  );
  expect(await getAccountStatus(server, thirdTokens)).toBe(401);
});

test("refuses a refresh token that was unused for 90 days", async ({
  server,
}) => {
  const { tokens } = await signIn(server);
  server.clock.advanceSeconds(90 * 24 * 3600);

  await expect(refreshTokens(server, tokens)).rejects.toMatchObject(REJECTION);
});

test("ends only the session that signs out", async ({ server }) => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.email);

  await firstPhone.post("/v1/auth/sign-out", firstPhone.tokens);

  expect(await getAccountStatus(server, firstPhone.tokens)).toBe(401);
  expect(await getAccountStatus(server, secondPhone.tokens)).toBe(200);
});
