import {
  createSmtpMailer,
  isLoopbackHost,
} from "@tidyshift/server/adapters/smtp-mailer";
import { EmailRefusedError } from "@tidyshift/server/ports/mailer";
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

test.for([
  [550, true],
  [451, false],
])(
  "reports the reply %i as permanent: %s",
  async ([responseCode, isPermanent]) => {
    const { smtpUrl } = await startSmtpInbox({
      onRcptTo: (_address, _session, done) =>
        done(Object.assign(new Error("Mailbox unavailable"), { responseCode })),
    });

    const error = await createSmtpMailer({ smtpUrl, from: FROM })
      .send(EMAIL)
      .catch((reason) => reason);

    expect(error.message).toContain("Mailbox unavailable");
    expect(error instanceof EmailRefusedError).toBe(isPermanent);
  },
);

test.for([
  ["localhost", true],
  ["127.0.0.1", true],
  ["[::1]", true],
  ["mail.example.com", false],
  ["127.0.0.1.example.com", false],
])("exempts %s from TLS: %s", ([hostname, expected]) => {
  expect(isLoopbackHost(hostname)).toBe(expected);
});
