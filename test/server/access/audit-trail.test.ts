import { expect } from "vitest";
import { addFinishPhoto } from "../../support/portal";
import {
  createCurrentShift,
  createTestClient,
  createTestMember,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { correctEntry } from "../../support/time-entries";

const WRITES_BY_ACTION = {
  "member.invited": async ({ owner }) => {
    const member = await createTestMember(owner);
    await owner.post(`/members/${member.id}/invite`);
  },
  "member.reactivated": async ({ owner, cleaner }) => {
    await owner.delete(`/members/${cleaner.memberId}`);
    await owner.post(`/members/${cleaner.memberId}/reactivate`);
  },
  "member.cost_changed": ({ owner, cleaner }) =>
    owner.patch(`/members/${cleaner.memberId}`, { hourlyCost: "16" }),
  "client.invited": ({ owner, client }) =>
    owner.post(`/clients/${client.id}/invite`),
  "client.deleted": async ({ owner }) => {
    const client = await createTestClient(owner);
    await owner.delete(`/clients/${client.id}`);
  },
  "site.restored": async ({ owner, site }) => {
    await owner.delete(`/sites/${site.id}`);
    await owner.post(`/sites/${site.id}/restore`);
  },
  "shift.restored": async ({ owner, shift }) => {
    await owner.post(`/shifts/${shift.id}/cancel`);
    await owner.post(`/shifts/${shift.id}/restore`);
  },
  "shift.series_extended": ({ owner, shift }) =>
    owner.post(`/shifts/${shift.id}/extend`, { untilDate: "2027-01-31" }),
  "shift.photo_removed": async ({ server, owner, cleaner, shift }) => {
    const photoId = await addFinishPhoto(server, cleaner, shift);
    await owner.delete(`/shifts/${shift.id}/finish-photos/${photoId}`);
  },
  "time_entry.voided": async ({ owner, cleaner, shift }) =>
    correctEntry(owner, await cleaner.clockIn(shift.id), { status: "voided" }),
};

test.for(Object.entries(WRITES_BY_ACTION))(
  "logs %s with its actor",
  async ([action, sendWrite], { server }) => {
    const scenario = await createCurrentShift(server, {
      shift: { recurrence: { weekdays: [1], untilDate: "2027-01-18" } },
    });

    await sendWrite({ server, ...scenario });

    expect(await scenario.owner.get("/activity-events?limit=1")).toMatchObject({
      items: [{ action, actorId: scenario.owner.memberId }],
    });
  },
);
