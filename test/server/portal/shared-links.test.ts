import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { expect } from "vitest";
import { sendRequest } from "../../support/api-client";
import { createTestDamageReport } from "../../support/damage-reports";
import { listFinishEmails } from "../../support/emails";
import {
  addFinishPhoto,
  createCompletedVisit,
  createSharedPath,
} from "../../support/portal";
import {
  completeShift,
  createCurrentShift,
  generateEmail,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

async function createSharedVisit(server, overrides) {
  const scenario = await createCompletedVisit(server, overrides);
  const { cleaner, shift } = scenario;
  return {
    ...scenario,
    photoId: await addFinishPhoto(server, cleaner, shift),
    path: await createSharedPath(server, scenario, { shiftId: shift.id }),
  };
}

/** Returns the statuses of the page, the PDF and the photo. */
async function listLinkStatuses(server, { path, photoId }) {
  const paths = [path, `${path}/pdf`, `${path}/photos/${photoId}`];
  const responses = await Promise.all(
    paths.map((resourcePath) => sendRequest(server, "GET", resourcePath)),
  );
  return responses.map(({ status }) => status);
}

test("opens the visit's page from the finish email without signing in", async ({
  server,
}) => {
  const { client, cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  const [email] = await listFinishEmails(server, client);

  const { body } = await sendRequest(
    server,
    "GET",
    /\/shared\/\w+/.exec(email.text)[0],
  );

  expect(body).toContain("<h1>Lumen Offices</h1>");
  expect(body).toContain("Verified on site by GPS");
});

test("renders a damage report in the client's language", async ({ server }) => {
  const scenario = await createCurrentShift(server, {
    client: { language: "de" },
  });
  const report = await createTestDamageReport(
    server,
    scenario.cleaner,
    scenario.shift,
  );
  const path = await createSharedPath(server, scenario, {
    damageReportId: report.id,
  });

  const { body } = await sendRequest(server, "GET", path);

  expect(body).toContain("<title>Schadensmeldung · Lumen Offices</title>");
  expect(body).toContain(`/photos/${report.photoIds[0]}`);
});

test("stores and logs no token", async ({ server }) => {
  const { path } = await createSharedVisit(server);

  await sendRequest(server, "GET", path);

  const rows = await server.database
    .selectFrom("sharedLink")
    .selectAll()
    .execute();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify([rows, server.logLines])).not.toContain(
    path.split("/").at(-1),
  );
});

test("serves a link until the end of its 90 days", async ({ server }) => {
  const scenario = await createSharedVisit(server);

  server.clock.setTime(addSeconds(server.clock.now(), 90 * DAY_SECONDS - 1));

  expect(await listLinkStatuses(server, scenario)).toEqual([200, 200, 200]);
});

test("refuses a link after 90 days", async ({ server }) => {
  const scenario = await createSharedVisit(server);

  server.clock.setTime(addSeconds(server.clock.now(), 90 * DAY_SECONDS));

  expect(await listLinkStatuses(server, scenario)).toEqual([404, 404, 404]);
});

test.for([
  ["portalEnabled", false],
  ["contactEmail", generateEmail()],
])(
  "revokes a link permanently when %s changes",
  async ([field, value], { server }) => {
    const scenario = await createSharedVisit(server);
    const { owner, client } = scenario;

    await owner.patch(`/clients/${client.id}`, { [field]: value });
    await owner.patch(`/clients/${client.id}`, { [field]: client[field] });

    expect(await listLinkStatuses(server, scenario)).toEqual([404, 404, 404]);
  },
);

test("keeps a link when the client is renamed", async ({ server }) => {
  const scenario = await createSharedVisit(server);

  await scenario.owner.patch(`/clients/${scenario.client.id}`, {
    name: "Lumen Group",
  });

  expect(await listLinkStatuses(server, scenario)).toEqual([200, 200, 200]);
});

test("refuses a link that was created for the previous contact", async ({
  server,
}) => {
  const scenario = await createCompletedVisit(server);
  await scenario.owner.patch(`/clients/${scenario.client.id}`, {
    contactEmail: generateEmail(),
  });

  const path = await createSharedPath(server, scenario, {
    shiftId: scenario.shift.id,
  });

  expect((await sendRequest(server, "GET", path)).status).toBe(404);
});

test("refuses a link of a deleted company whose rows are not yet removed", async ({
  server,
}) => {
  const scenario = await createSharedVisit(server);

  await server.database
    .updateTable("company")
    .set({ deletedAt: server.clock.now() })
    .execute();

  expect(await listLinkStatuses(server, scenario)).toEqual([404, 404, 404]);
});

test("refuses a photo that does not belong to the link's record", async ({
  server,
}) => {
  const scenario = await createSharedVisit(server);
  const report = await createTestDamageReport(
    server,
    scenario.cleaner,
    scenario.shift,
  );

  const path = await createSharedPath(server, scenario, {
    damageReportId: report.id,
  });

  expect(
    await listLinkStatuses(server, { path, photoId: scenario.photoId }),
  ).toEqual([200, 200, 404]);
});

test("explains an unknown link in the browser's language", async ({
  server,
}) => {
  const { status, body } = await sendRequest(server, "GET", "/shared/unknown", {
    headers: { "accept-language": "hr-HR,hr" },
  });

  expect(status).toBe(404);
  expect(body).toContain("Ova poveznica više ne vrijedi");
});

test("explains that a visit was reopened by a later clock-in", async ({
  server,
}) => {
  const { cleaner, shift, path } = await createSharedVisit(server);

  await cleaner.clockIn(shift.id);

  expect((await sendRequest(server, "GET", path)).body).toContain(
    "This visit is being updated",
  );
});

test("escapes every user's text on both pages", async ({ server }) => {
  const markup = "<script>alert(1)</script>";
  const scenario = await createSharedVisit(server, {
    company: { name: markup },
    site: { name: `${markup}\nWest`, address: markup, checklist: [markup] },
    cleaner: { name: markup },
  });
  const report = await createTestDamageReport(
    server,
    scenario.cleaner,
    scenario.shift,
    { description: `${markup}\n${markup}` },
  );
  const reportPath = await createSharedPath(server, scenario, {
    damageReportId: report.id,
  });

  for (const path of [scenario.path, reportPath]) {
    const { body } = await sendRequest(server, "GET", path);
    expect(body).not.toContain("<script");
    expect(body).toContain(
      "<h1>&lt;script&gt;alert(1)&lt;/script&gt;\nWest</h1>",
    );
  }
});

test("serves the fonts that a page refers to", async ({ server }) => {
  const { body } = await sendRequest(server, "GET", "/shared/unknown");

  const responses = await Promise.all(
    body
      .match(/\/fonts\/[\w.-]+/g)
      .map((path) => sendRequest(server, "GET", path)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
