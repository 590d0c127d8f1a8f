import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { captureSaveStates } from "../support/browser/save-states";
import { createListedSites } from "../support/browser/site-scenarios";
import { createTestClient, createTestCompany } from "../support/scenarios";

async function openClientList(phone, t, owner) {
  await phone.open(owner);
  await phone.press(t("tabs.sites"), "tab");
  await phone.press(t("tabs.clients"), "radio");
}

test("new client", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await openClientList(phone, t, owner);
  await phone.waitForText(t("clients.emptyTitle"));
  await phone.capture("clients-empty");

  await phone.press(t("clients.add"));
  await phone.waitForText(t("clients.portalHint"));
  await phone.capture("client-form-new");

  await phone.press(t("common.language"));
  await phone.capture("client-language");
  await phone.press("Hrvatski", "radio");

  await phone.fill(t("common.email"), "office@");
  await phone.press(t("clients.save"));
  await phone.waitForText(t("validation.invalidEmail"));
  await phone.capture("client-form-errors");

  await phone.press(t("common.close"));
  await phone.waitForText(t("common.discardTitle"));
  await phone.capture("client-form-discard");
});

test("existing clients", async ({ server, phone, t }) => {
  const owner = await createListedSites(server);
  await createTestClient(owner, {
    name: "Poliklinika Vita",
    portalEnabled: false,
  });
  await openClientList(phone, t, owner);
  await phone.waitForText("Poliklinika Vita");
  await phone.capture("clients");

  await phone.press("Lumen d.o.o.");
  await phone.waitForText(t("invites.resend"));
  await phone.capture("client-form");

  await phone.press(t("clients.delete"));
  await phone.capture("client-delete-blocked");
  await phone.press(t("common.close"));
  await phone.press(t("invites.resend"));
  await phone.waitForText(t("invites.sent", { email: "office@lumen.example" }));
  await phone.capture("client-invite-sent");
  await phone.press(t("common.close"));

  await phone.press("Poliklinika Vita");
  await phone.press(t("clients.delete"));
  await phone.capture("client-delete");
  await phone.press(t("common.cancel"));
  await phone.capture("client-form-without-sites");
});

test("client form without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);
  await openClientList(phone, t, owner);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "client-form",
      url: `**/clients/${client.id}`,
      openScreen: () => phone.press(client.name),
    },
  );
});

test("client saved without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);
  await openClientList(phone, t, owner);
  await phone.press(client.name);
  await phone.fill(t("common.email"), "facilities@lumen.example");
  await captureSaveStates(
    { page, phone, t },
    {
      name: "client-form",
      url: `**/clients/${client.id}`,
      submitLabel: t("clients.save"),
    },
  );
});
