import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { captureSaveStates } from "../support/browser/save-states";
import {
  createCurrentShift,
  createTestCompany,
  createTestMember,
  signInAsCleaner,
  signInAsManager,
} from "../support/scenarios";

async function openTeam(phone, t, user) {
  await phone.open(user);
  await phone.press(t("tabs.team"), "tab");
  await phone.waitForText(t("team.add"));
}

test("new member", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await openTeam(phone, t, owner);
  await phone.capture("team-empty");

  await phone.press(t("team.add"));
  await phone.waitForText(t("team.inviteHint"));
  await phone.capture("member-form-new");

  await phone.press(t("invites.send"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("member-form-errors");
});

test("existing members", async ({ server, phone, t }) => {
  const { owner } = await createCurrentShift(server, {
    cleaner: { phone: "+385915550117" },
  });
  await signInAsManager(server, owner, {
    email: "davor@blistavo.example",
    phone: "+385915550142",
    hourlyCost: "16.00",
    financeAccess: true,
  });
  await signInAsCleaner(server, owner, { name: "Ivan Babić" });
  await createTestMember(owner, {
    name: "Sunita Rai",
    email: "sunita@blistavo.example",
  });
  const formerMember = await createTestMember(owner, { name: "Luka Marić" });
  await owner.delete(`/members/${formerMember.id}`);
  await openTeam(phone, t, owner);
  await phone.capture("team");

  for (const [memberName, name] of [
    ["Davor Jurić", "member-form"],
    ["Sunita Rai", "member-form-invited"],
  ]) {
    await phone.press(memberName);
    await phone.waitForText(t("team.editTitle"));
    await phone.capture(name);
    await phone.press(t("common.close"));
  }

  await phone.press("Ana Horvat");
  await phone.press(t("team.hourlyCost"));
  await phone.capture("member-hourly-cost");
  await phone.press(t("period.apply"));
  await phone.press(t("team.deactivate"));
  await phone.capture("member-deactivate");
  await phone.press(t("common.cancel"));
  await phone.capture("member-actions");
  await phone.press(t("common.close"));

  await phone.press(t("team.deactivatedFilter"));
  await phone.waitForText("Luka Marić");
  await phone.capture("team-deactivated");

  await phone.press("Luka Marić");
  await phone.waitForText(t("team.reactivate"));
  await phone.capture("member-form-deactivated");
  await phone.press(t("common.close"));

  await phone.fill(t("team.search"), "Zoe");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("team-no-results");
});

test("owner as seen by a manager", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server, {
    ownerEmail: "marta@blistavo.example",
  });
  await openTeam(phone, t, await signInAsManager(server, owner));
  await phone.press("Marta Kovač");
  await phone.waitForText(t("team.readOnlyHint"));
  await phone.capture("member-read-only");
});

test("team without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await phone.open(owner);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "team",
      url: /\/members\?/,
      openScreen: () => phone.press(t("tabs.team"), "tab"),
    },
  );
});

test("member form without a response", async ({ server, page, phone, t }) => {
  const { owner, cleaner } = await createCurrentShift(server);
  await openTeam(phone, t, owner);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "member-form",
      url: `**/members/${cleaner.memberId}`,
      openScreen: () => phone.press("Ana Horvat"),
    },
  );
});

test("member saved without a response", async ({ server, page, phone, t }) => {
  const { owner, cleaner } = await createCurrentShift(server);
  await openTeam(phone, t, owner);
  await phone.press("Ana Horvat");
  await phone.fill(t("common.phone"), "+385915550117");
  await captureSaveStates(
    { page, phone, t },
    {
      name: "member-form",
      url: `**/members/${cleaner.memberId}`,
      submitLabel: t("common.saveChanges"),
    },
  );
});
