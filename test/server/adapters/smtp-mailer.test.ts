import {
  createSmtpMailer,
  isLoopbackHost,
} from "@tidyshift/server/adapters/smtp-mailer";
import { expect, test } from "vitest";
import { startSmtpInbox } from "../../support/smtp-inbox";

const FROM = "Tidyshift <no-reply@example.com>";
const EMAIL = {
  to: "contact@example.com",
  subject: "Čišćenje je završeno",
  text: "Završeno",
  html: "<p>Završeno</p>",
};

test("delivers the subject and both parts intact", async () => {
  const { smtpUrl, receivedEmails } = await startSmtpInbox();

  await createSmtpMailer({ smtpUrl, from: FROM }).send(EMAIL);

  expect(receivedEmails).toMatchObject([
    { ...EMAIL, from: "no-reply@example.com" },
  ]);
});

test("rejects when the server refuses the recipient", async () => {
  const { smtpUrl } = await startSmtpInbox({
    onRcptTo: (_address, _session, done) => done(new Error("Unknown mailbox")),
  });

  await expect(
    createSmtpMailer({ smtpUrl, from: FROM }).send(EMAIL),
  ).rejects.toThrow("Unknown mailbox");
});

test.for([
  ["localhost", true],
  ["127.0.0.1", true],
  ["[::1]", true],
  ["mail.example.com", false],
  ["127.0.0.1.example.com", false],
])("exempts %s from TLS: %s", ([hostname, expected]) => {
  expect(isLoopbackHost(hostname)).toBe(expected);
});
