import { test } from "../support/browser/browser-test";
import {
  createTestClient,
  createTestCompany,
  createTestSite,
} from "../support/scenarios";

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
  await phone.fill(t("common.email"), "office@");
  await phone.press(t("clients.save"));
  await phone.waitForText(t("validation.invalidEmail"));
  await phone.capture("client-form-errors");

  await phone.press(t("common.close"));
  await phone.waitForText(t("common.discardTitle"));
  await phone.capture("client-form-discard");
});

test("existing client", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await createTestSite(
    owner,
    await createTestClient(owner, { contactEmail: "office@lumen.example" }),
  );
  await createTestClient(owner, {
    name: "Poliklinika Vita",
    portalEnabled: false,
  });
  await openClientList(phone, t, owner);
  await phone.waitForText("Poliklinika Vita");
  await phone.capture("clients");

  await phone.press("Lumen d.o.o.");
  await phone.press(t("invites.resend"));
  await phone.waitForText(t("invites.sent", { email: "office@lumen.example" }));
  await phone.capture("client-form");
});
