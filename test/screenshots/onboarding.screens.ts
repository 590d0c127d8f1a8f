import { test } from "../support/browser/browser-test";
import { stallRequests } from "../support/browser/stalled-requests";
import { signIn } from "../support/scenarios";

test("sign-in", async ({ phone, t }) => {
  await phone.open();
  await phone.fill(t("auth.emailLabel"), "marta@blistavo.example");
  await phone.capture("sign-in");

  await phone.press(t("common.language"));
  await phone.capture("sign-in-language");
  await phone.press(t("common.close"));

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

  await phone.press(t("auth.acceptInvite"));
  await phone.waitForText(t("errors.invalid_invite"));
  await phone.capture("invite-error");
});

test("account without a response", async ({ server, page, phone, t }) => {
  const abortRequests = await stallRequests(page, "**/v1/me");
  await phone.open(await signIn(server));
  await page.getByRole("progressbar").waitFor();
  await phone.capture("account-loading", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("auth.unreachableHint"));
  await phone.capture("account-error");
});

test("create company", async ({ server, page, phone, t }) => {
  await phone.open(await signIn(server));
  await phone.press(t("company.create"));
  await phone.waitForText(t("validation.required"));
  await phone.capture("create-company-errors");

  await phone.fill(t("company.ownerName"), "Marta Kovač");
  await phone.fill(t("company.name"), "Blistavo d.o.o.");
  await phone.capture("create-company");

  await phone.press(t("company.currency"));
  await phone.waitForText("GBP");
  await phone.capture("create-company-currency");

  await phone.fill(t("common.search"), "Kuna");
  await phone.waitForText(t("common.noResultsMessage"));
  await phone.capture("create-company-no-results");
  await phone.press(t("common.close"));

  await stallRequests(page, "**/v1/companies");
  await phone.press(t("company.create"));
  await page.getByRole("progressbar").waitFor();
  await phone.capture("create-company-saving", { isLoading: true });
});
