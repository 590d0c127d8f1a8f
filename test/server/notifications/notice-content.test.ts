import { randomUUID } from "node:crypto";
import { LANGUAGES } from "@tidyshift/domain/languages";
import { pushDataSchema } from "@tidyshift/domain/schemas/notifications";
import { withSystemContext } from "@tidyshift/server/http/context";
import { buildPushMessages } from "@tidyshift/server/modules/notifications/notification-push";
import { queueNotifications } from "@tidyshift/server/modules/notifications/notification-queue";
import { createLocalization } from "@tidyshift/server/rendering/localization";
import { expect } from "vitest";
import { listEmailsTo } from "../../support/emails";
import { listPushMessages, registerTestDevice } from "../../support/push";
import { createTestCompany, createTestMember } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { TEST_TIMEZONE, toBerlinInstant } from "../../support/times";

const COMPANY_ID = randomUUID();
const SHIFT = {
  shiftId: randomUUID(),
  siteName: "Lumen Offices",
  start: toBerlinInstant("06:00"),
  end: toBerlinInstant("08:00"),
  shiftCount: 1,
};
const PAYLOADS = {
  shift_assigned: SHIFT,
  shift_changed: { ...SHIFT, change: "canceled" },
  late_clock_in: { ...SHIFT, cleanerNames: ["Ana Horvat", "Sunita Rai"] },
  cleaning_finished: {
    ...SHIFT,
    siteAddress: "Radnička cesta 52, Zagreb",
    arrivedAt: toBerlinInstant("06:02"),
    finishedAt: toBerlinInstant("07:58"),
    durationSeconds: 6960,
    cleanerFirstNames: ["Ana"],
  },
  damage_reported: {
    damageReportId: randomUUID(),
    shiftId: null,
    siteName: "Lumen Offices",
    description: "Cracked glass panel.\nMeeting room 2",
    severity: "medium",
    occurredAt: toBerlinInstant("06:47"),
    reporterFirstName: "Ana",
  },
};

function buildPushMessage(kind, { language = "en", ...overrides } = {}) {
  const localization = createLocalization(language, {
    timezone: TEST_TIMEZONE,
    currency: "EUR",
  });
  const message = { kind, payload: { ...PAYLOADS[kind], ...overrides } };
  return buildPushMessages(localization, COMPANY_ID, message, [
    "ExponentPushToken[a]",
  ])[0];
}

function queueMemberNotice(server, { companyId, memberId }, kind, overrides) {
  return withSystemContext(server, companyId, (context) =>
    queueNotifications(context, [{ type: "member", id: memberId }], {
      kind,
      payload: { ...PAYLOADS[kind], ...overrides },
    }),
  );
}

async function deliverOwnerEmail(server, kind, overrides) {
  const { owner } = await createTestCompany(server);
  await queueMemberNotice(server, owner, kind, overrides);
  await server.runJobs();
  return listEmailsTo(server, owner.email).at(-1);
}

test.for([
  [
    "shift_assigned",
    "New shift: Lumen Offices",
    /^Mon,? 11 Jan · 06:00–08:00$/,
  ],
  [
    "shift_changed",
    "Shift cancelled: Lumen Offices",
    /^Mon,? 11 Jan · 06:00–08:00$/,
  ],
  [
    "late_clock_in",
    "Late clock-in: Lumen Offices",
    /06:00 shift. Assigned: Ana Horvat and Sunita Rai$/,
  ],
  [
    "cleaning_finished",
    "Cleaning finished: Lumen Offices",
    /^Mon,? 11 Jan · 06:02–07:58 · Ana$/,
  ],
  [
    "damage_reported",
    "Damage reported: Lumen Offices",
    /^Severity: Medium · Cracked glass panel. Meeting room 2$/,
  ],
])("words the %s push as %j", ([kind, title, bodyPattern]) => {
  expect(buildPushMessage(kind)).toMatchObject({
    title,
    body: expect.stringMatching(bodyPattern),
  });
});

test.for(LANGUAGES.filter((language) => language !== "en"))(
  "translates every title into %s",
  (language) => {
    const untranslatedKinds = Object.keys(PAYLOADS).filter(
      (kind) =>
        buildPushMessage(kind, { language }).title ===
        buildPushMessage(kind).title,
    );

    expect(untranslatedKinds).toEqual([]);
  },
);

test.for([
  ["en", 255, "255 new shifts"],
  ["hr", 21, "21 nova smjena"],
  ["sl", 2, "2 novi izmeni"],
])("counts a series in %s", ([language, shiftCount, expectedTitle]) => {
  expect(
    buildPushMessage("shift_assigned", { language, shiftCount }).title,
  ).toBe(expectedTitle);
});

test("identifies a damage report without a shift in the push data", () => {
  expect(
    pushDataSchema.parse(buildPushMessage("damage_reported").data),
  ).toEqual({
    kind: "damage_reported",
    companyId: COMPANY_ID,
    damageReportId: PAYLOADS.damage_reported.damageReportId,
  });
});

test("keeps a push with the longest texts under 4096 bytes", () => {
  const message = buildPushMessage("damage_reported", {
    siteName: "€".repeat(200),
    description: "🧹".repeat(5000),
  });

  expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(4096);
  expect(message.body).toMatch(/🧹…$/u);
});

test("writes a push in the language that the recipient has at delivery", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const pushToken = await registerTestDevice(owner);
  await queueMemberNotice(server, owner, "damage_reported");

  await owner.patch("/v1/me", { language: "hr" });

  expect(await listPushMessages(server, pushToken)).toMatchObject([
    { title: "Prijavljena šteta: Lumen Offices" },
  ]);
});

test.for([
  ["shift_assigned", "06:00–08:00"],
  ["shift_changed", "Shift cancelled"],
  ["late_clock_in", "Ana Horvat and Sunita Rai"],
  ["damage_reported", "Cracked glass panel.\nMeeting room 2"],
])(
  "emails %s in two parts to a member without a device",
  async ([kind, expectedText], { server }) => {
    expect(await deliverOwnerEmail(server, kind)).toMatchObject({
      subject: buildPushMessage(kind).title,
      text: expect.stringContaining(expectedText),
      html: expect.stringContaining(expectedText),
    });
  },
);

test("keeps markup in a damage description as text", async ({ server }) => {
  const email = await deliverOwnerEmail(server, "damage_reported", {
    description: "<b>Glass</b>",
  });

  expect(email.html).toContain("&lt;b&gt;Glass&lt;/b&gt;");
});

test("sends only the invite to a member who has not joined", async ({
  server,
}) => {
  const { company, owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  await queueMemberNotice(
    server,
    { companyId: company.id, memberId: member.id },
    "shift_assigned",
  );

  await server.runJobs();

  expect(listEmailsTo(server, member.email)).toMatchObject([
    { text: expect.stringContaining("/invite/") },
  ]);
});
