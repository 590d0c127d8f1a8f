import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { readPdfPages, readPdfText } from "../../support/documents";
import {
  addFinishPhoto,
  createCompletedVisit,
  tickItem,
} from "../../support/portal";
import { signInAsManager } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

function countPdfImages(content) {
  return content.toString("latin1").split("/Subtype /Image").length - 1;
}

test("prints a visit's times, first names, verification and checklist", async ({
  server,
}) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server, {
    site: { checklist: ["Kitchen", "Washrooms"] },
  });
  await tickItem(server, cleaner, shift, "Kitchen");

  const text = await readPdfText(
    await contact.get(`/portal/visits/${shift.id}/pdf`),
  );

  expect(text).toContain(
    "Arrived 06:00 Finished 08:00 Duration 2 h Verified on site by GPS",
  );
  expect(text).toContain("11 January 2027 Cleaned by Ana");
  expect(text).toContain("1 of 2 done Kitchen Washrooms");
});

test("prints the finish date of an overnight visit", async ({ server }) => {
  const { contact, shift } = await createCompletedVisit(server, {
    shift: {
      start: toBerlinInstant("22:00"),
      end: toBerlinInstant("02:00", "2027-01-12"),
    },
  });

  const text = await readPdfText(
    await contact.get(`/portal/visits/${shift.id}/pdf`),
  );

  expect(text).toContain("Finished (12 Jan) 02:00");
});

test("includes a visit's damage report and the photos of both", async ({
  server,
}) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server);
  await addFinishPhoto(server, cleaner, shift);
  const report = await createTestDamageReport(server, cleaner, shift);

  const content = await contact.get(`/portal/visits/${shift.id}/pdf`);

  expect((await readPdfPages(content))[1]).toContain(report.description);
  expect(countPdfImages(content)).toBe(2);
});

test("gives a manager a damage report in the requested language", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCompletedVisit(server);
  const manager = await signInAsManager(server, owner);
  const position = { lat: 52.5201, lng: 13.4052, accuracyMeters: 8 };
  const report = await createTestDamageReport(server, cleaner, shift, {
    position,
  });

  const content = await manager.get(
    `/portal/damage-reports/${report.id}/pdf?language=hr`,
  );

  expect(await readPdfText(content)).toContain(
    "GPS položaj 52.52010, 13.40520 (±8 m)",
  );
});

test("states that a damage report has no position", async ({ server }) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server);
  const report = await createTestDamageReport(server, cleaner, shift, {
    position: null,
  });

  const content = await contact.get(`/portal/damage-reports/${report.id}/pdf`);

  expect(await readPdfText(content)).toContain("GPS position Not recorded");
});

test("keeps markup and a line break in a site name as text in the PDF and its header", async ({
  server,
}) => {
  const { contact, shift } = await createCompletedVisit(server, {
    site: { name: '<script>"A"\r\nX-Site: B' },
  });

  const { headers, body } = await contact.request(
    "GET",
    `/portal/visits/${shift.id}/pdf`,
  );

  expect(await readPdfText(body)).toContain('<script>"A" X-Site: B');
  expect(headers.get("content-disposition")).toContain(
    'filename="proof-of-service-2027-01-11-script-a-x-site-b.pdf"',
  );
});
