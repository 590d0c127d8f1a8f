import { buffer } from "node:stream/consumers";
import { sql } from "kysely";
import { expect, vi } from "vitest";
import { fromBufferPromise } from "yauzl";
import { listActivityEventRows } from "../../support/activity-events";
import { sendRequest } from "../../support/api-client";
import { fetchPublicLink } from "../../support/billing";
import { readCsvRows, toRecords } from "../../support/documents";
import {
  countRowsByTable,
  createPopulatedCompany,
  insertActivityEvents,
} from "../../support/populated-company";
import {
  createStaffedCompany,
  createTestCompany,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

// Accounts, credentials, queues, and totals that are derived from time entries.
const UNEXPORTED_TABLES = [
  "user_account",
  "sign_in_code",
  "auth_session",
  "push_device",
  "notification_preference",
  "invite",
  "shared_link",
  "stripe_customer",
  "notification",
  "push_ticket",
  "shift_work",
  "shift_visit",
  "activity_search_text",
];

async function createExportUrl(owner) {
  return (await owner.post("/data-export-link")).url;
}

/** Returns the content of each file by its path in the archive. */
async function downloadExport(server, owner) {
  const response = await fetchPublicLink(server, await createExportUrl(owner));
  const zipFile = await fromBufferPromise(
    Buffer.from(await response.arrayBuffer()),
  );
  const files = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(
      await zipFile.openReadStreamPromise(entry),
    );
  }
  return files;
}

function waitForBlockedQuery({ database }) {
  return vi.waitUntil(
    async () => {
      const { rows } = await sql`
        SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'relation'`.execute(
        database,
      );
      return rows.length > 0;
    },
    { timeout: 10_000 },
  );
}

function readRecords(files, tableName, delimiter) {
  return toRecords(readCsvRows(files[`${tableName}.csv`] ?? "", delimiter));
}

test("exports every row of every table of the company, and none of another company", async ({
  server,
}) => {
  const { owner } = await createPopulatedCompany(server);
  const rowCounts = await countRowsByTable(server);
  // The export logs itself.
  rowCounts.activity_event += 1;
  await createPopulatedCompany(server, "Other");

  const files = await downloadExport(server, owner);

  const tableNames = Object.keys(rowCounts).filter(
    (name) => !UNEXPORTED_TABLES.includes(name),
  );
  expect(
    tableNames.map((name) => [name, readRecords(files, name).length]),
  ).toEqual(tableNames.map((name) => [name, rowCounts[name]]));
});

test("names the cleaner and the site of each time entry", async ({
  server,
}) => {
  const { owner, timeEntry } = await createPopulatedCompany(server);

  const files = await downloadExport(server, owner);

  expect(readRecords(files, "time_entry")).toMatchObject([
    {
      id: timeEntry.id,
      member_name: "Ana Horvat",
      site_name: "Lumen Offices",
      clock_in_at: "2027-01-11T04:55:00+00:00",
      clock_out_at: "2027-01-11T07:00:00+00:00",
    },
  ]);
});

test("includes each photo in full size", async ({ server }) => {
  const { owner } = await createPopulatedCompany(server);

  const files = await downloadExport(server, owner);

  const storedPhotos = [...server.photoStore.files]
    .filter(([path]) => path.endsWith("-full.jpg"))
    .map(([, bytes]) => bytes);
  expect(
    readRecords(files, "photo").map(({ id }) => files[`photos/${id}.jpg`]),
  ).toEqual(storedPhotos);
});

test("lists a photo whose file is lost", async ({ server }) => {
  const { owner, photoId } = await createPopulatedCompany(server);
  server.photoStore.files.clear();

  const files = await downloadExport(server, owner);

  expect(files["missing-photos.txt"].toString()).toContain(
    `photos/${photoId}.jpg`,
  );
});

test("fails the download when the photo store is unavailable", async ({
  server,
}) => {
  const { owner } = await createPopulatedCompany(server);
  server.photoStore.openFile = () => Promise.reject(new Error("Unavailable"));

  await expect(downloadExport(server, owner)).rejects.toThrow("terminated");
});

test("exports each row once when a table has several pages", async ({
  server,
}) => {
  const { owner, company } = await createTestCompany(server);
  await insertActivityEvents(server, company.id, 1700);

  const events = readRecords(
    await downloadExport(server, owner),
    "activity_event",
  );

  const ids = events
    .filter(({ action }) => action === "shift.missed")
    .map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([1700, 1700]);
});

test("leaves out a record that is created during the download", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const { download } = await server.database
    .transaction()
    .execute(async (transaction) => {
      // The lock stops the export at absence.csv, after its snapshot has been taken.
      await sql`LOCK TABLE absence`.execute(transaction);
      const download = downloadExport(server, owner);
      await waitForBlockedQuery(server);
      await insertActivityEvents(server, owner.companyId, 1);
      return { download };
    });

  const events = readRecords(await download, "activity_event");

  expect(events.map(({ action }) => action)).not.toContain("shift.missed");
});

test("keeps text as text and writes numbers in the owner's language", async ({
  server,
}) => {
  const { owner } = await createStaffedCompany(server, {
    site: {
      name: "=2+3",
      instructions: 'Ključ; "B"\nDrugi kat',
      lat: 40.5,
      lng: -3,
    },
  });
  await owner.patch("/v1/me", { language: "de" });

  const files = await downloadExport(server, owner);

  expect(readRecords(files, "site", ";")).toMatchObject([
    {
      name: "'=2+3",
      instructions: 'Ključ; "B"\nDrugi kat',
      lat: "40,5",
      lng: "-3",
    },
  ]);
});

test("logs who downloaded the data", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await downloadExport(server, owner);

  expect(await listActivityEventRows(server, "company.exported")).toMatchObject(
    [{ actorId: owner.memberId }],
  );
});

test("refuses the link after 5 minutes", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const url = await createExportUrl(owner);
  server.clock.setTime(toBerlinInstant("06:05"));

  const response = await fetchPublicLink(server, url);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain("This link no longer works");
});

test.for([
  ["made a manager", "patch", { role: "manager" }],
  ["deactivated", "delete"],
])(
  "refuses the link of an owner who has been %s",
  async ([, method, body], { server }) => {
    const { owner } = await createTestCompany(server);
    const secondOwner = await signInAsCleaner(server, owner, { role: "owner" });
    const url = await createExportUrl(secondOwner);

    await owner[method](`/members/${secondOwner.memberId}`, body);

    expect((await fetchPublicLink(server, url)).status).toBe(404);
  },
);

test("does not accept the link's token as an access token", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const accessToken = new URL(await createExportUrl(owner)).searchParams.get(
    "token",
  );

  expect(
    await sendRequest(server, "GET", "/v1/me", { accessToken }),
  ).toMatchObject({ status: 401 });
});
