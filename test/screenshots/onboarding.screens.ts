import { test } from "../support/browser/browser-test";
import { signIn } from "../support/scenarios";

test("sign-in", async ({ phone, t }) => {
  await phone.open();
  await phone.fill(t("auth.emailLabel"), "marta@blistavo.example");
  await phone.capture("sign-in");

  await phone.press(t("auth.sendCode"));
  await phone.fill(t("auth.codeLabel"), "4827");
  await phone.capture("sign-in-code");

  await phone.fill(t("auth.codeLabel"), "482700");
  await phone.waitForText(t("errors.invalid_code"));
  await phone.capture("sign-in-code-error");
});

test("sign-in errors", async ({ phone, t }) => {
  await phone.open(undefined, { isOnline: false });
  await phone.fill(t("auth.emailLabel"), "marta");
  await phone.press(t("auth.sendCode"));
  await phone.waitForText(t("validation.invalidEmail"));
  await phone.capture("sign-in-field-error");

  await phone.fill(t("auth.emailLabel"), "marta@blistavo.example");
  await phone.press(t("auth.sendCode"));
  await phone.waitForText(t("auth.unreachable"));
  await phone.capture("sign-in-unreachable");
});

test("invite", async ({ phone, t }) => {
  await phone.open();
  await phone.press(t("auth.haveInviteCode"));
  await phone.waitForText(t("auth.inviteHint"));
  await phone.capture("invite-typed");

  await phone.setDeviceValue(
    "links.incomingUrl",
    "tidyshift://invite/7K2M-9QX4-HT3B-W8ZD",
  );
  await phone.waitForText(t("auth.inviteLinkHint"));
  await phone.capture("invite-link");
});

test("create company", async ({ server, phone, t }) => {
  await phone.open(await signIn(server));
  await phone.fill(t("company.name"), "Blistavo d.o.o.");
  await phone.capture("create-company");

  await phone.press(t("company.currency"));
  await phone.waitForText("GBP");
  await phone.capture("create-company-currency");
});
