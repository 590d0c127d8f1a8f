import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { createTestDamageReport } from "./damage-reports";
import { addFinishPhoto, tickItem } from "./portal";
import { registerTestDevice } from "./push";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
  signIn,
} from "./scenarios";
import { buildTimes, insertAbsence } from "./schedule";
import { buildQueuedEvent, correctEntry } from "./time-entries";
import { toBerlinInstant } from "./times";

/** Creates a company that has a row in every table. */
export async function createPopulatedCompany(
  server,
  companyName = "Blistavo d.o.o.",
) {
  server.clock.setTime(toBerlinInstant("06:00"));
  const scenario = await createCurrentShift(server, {
    company: { name: companyName },
    site: { checklist: ["Kitchen"], pricePerVisit: "80.00" },
    cleaner: { hourlyCost: "15.50" },
  });
  const { company, owner, client, site, cleaner, shift } = scenario;
  const contact = await signIn(server, client.contactEmail);
  await registerTestDevice(owner);
  await owner.patch("/v1/me/notification-preferences", {
    member: { late_clock_in: false },
  });
  await createTestMember(owner, { name: "Luka Babić" });
  await createTestShift(owner, site, [cleaner], {
    ...buildTimes("06:00", "08:00", "2027-02-01"),
    recurrence: { weekdays: [1], untilDate: "2027-02-08" },
  });

  const timeEntry = await cleaner.clockIn(shift.id);
  await tickItem(server, cleaner, shift, "Kitchen");
  await createTestDamageReport(server, cleaner, shift);
  const photoId = await addFinishPhoto(server, cleaner, shift);
  server.clock.setTime(shift.end);
  await cleaner.post(`/time-entries/${timeEntry.id}/breaks`, {
    id: randomUUID(),
    ...buildQueuedEvent(server, toBerlinInstant("07:50")),
  });
  await cleaner.clockOut(timeEntry.id);
  await correctEntry(owner, timeEntry, { clockInAt: toBerlinInstant("05:55") });
  await contact.put(`/portal/visits/${shift.id}/rating`, { stars: 5 });
  await owner.patch(`/sites/${site.id}`, { checklist: ["Floors"] });
  await insertAbsence(server, cleaner);
  await server.database
    .insertInto("stripeCustomer")
    .values({ companyId: company.id, customerId: randomUUID() })
    .execute();
  await server.runJobs();
  return { ...scenario, contact, timeEntry, photoId };
}

/** Returns the row count of every table that holds users' data, by table name. */
export async function countRowsByTable({ database }) {
  const { rows: tables } = await sql`
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename !~ '^(kysely|address)'`.execute(
    database,
  );
  const rowCounts = {};
  for (const { tablename } of tables) {
    const { rows } =
      await sql`SELECT count(*)::integer FROM ${sql.table(tablename)}`.execute(
        database,
      );
    rowCounts[tablename] = rows[0].count;
  }
  return rowCounts;
}

/** Inserts events whose times differ by less than a millisecond, three to each time. */
export async function insertActivityEvents(
  { database },
  companyId,
  eventCount,
) {
  await sql`
    INSERT INTO activity_event (company_id, actor_type, action, entity_id, is_finance, at, details)
    SELECT ${companyId}, 'system', 'shift.missed', gen_random_uuid(), false,
      timestamptz '2027-01-01Z' + (event_index / 3) * interval '1 microsecond', '{}'
    FROM generate_series(1, ${eventCount}) AS event_index`.execute(database);
}
