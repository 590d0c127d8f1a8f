import { expect } from "vitest";
import { sendRequest } from "../../support/api-client";
import { test as baseTest } from "../../support/server-test";
import { startTestServer } from "../../support/test-server";

const test = baseTest.extend({
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl, () => ({
      appLinks: {
        applicationId: "com.example.app",
        appleTeamId: "ABCDE12345",
        androidFingerprints: ["AB:CD"],
      },
    }));
    await use(server);
    await server.close();
  },
});

test("associates only invite links with the iOS app", async ({ server }) => {
  const { body } = await sendRequest(
    server,
    "GET",
    "/.well-known/apple-app-site-association",
  );

  expect(body.applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.com.example.app"],
      components: [{ "/": "/invite/*" }],
    },
  ]);
});

test("names the Android package and its signing certificates", async ({
  server,
}) => {
  const { body } = await sendRequest(
    server,
    "GET",
    "/.well-known/assetlinks.json",
  );

  expect(body).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.example.app",
        sha256_cert_fingerprints: ["AB:CD"],
      },
    },
  ]);
});
