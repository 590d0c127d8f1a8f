import {
  createSmtpMailer,
  getTlsOptions,
} from "@tidyshift/server/adapters/smtp-mailer";
import { EmailRefusedError } from "@tidyshift/server/ports/mailer";
import { expect, test } from "vitest";
import { startSmtpInbox } from "../../support/smtp-inbox";
import { findUnusedPort } from "../../support/unused-port";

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
  ["onRcptTo", 550, true],
  ["onRcptTo", 451, false],
  ["onMailFrom", 550, false],
])(
  "reports the %s reply %i as permanent: %s",
  async ([handlerName, responseCode, isPermanent]) => {
    const { smtpUrl } = await startSmtpInbox({
      [handlerName]: (_address, _session, done) =>
        done(Object.assign(new Error("Address refused"), { responseCode })),
    });

    const error = await createSmtpMailer({ smtpUrl, from: FROM })
      .send(EMAIL)
      .catch((reason) => reason);

    expect(error.message).toContain("Address refused");
    expect(error instanceof EmailRefusedError).toBe(isPermanent);
  },
);

test("passes the connection check while the mail server answers", async () => {
  const { smtpUrl } = await startSmtpInbox();

  expect(
    await createSmtpMailer({ smtpUrl, from: FROM }).checkConnection(),
  ).toBe(true);
});

test("fails the connection check while nothing listens", async () => {
  const smtpUrl = `smtp://127.0.0.1:${await findUnusedPort()}`;

  expect(
    await createSmtpMailer({ smtpUrl, from: FROM }).checkConnection(),
  ).toBe(false);
});

test.for([
  ["localhost", { ignoreTLS: true }],
  ["127.0.0.1", { ignoreTLS: true }],
  ["[::1]", { ignoreTLS: true }],
  ["mail.example.com", { requireTLS: true }],
  ["127.0.0.1.example.com", { requireTLS: true }],
])("gives the host %s the options %j", ([hostname, expectedOptions]) => {
  expect(getTlsOptions(`smtp://${hostname}:587`)).toEqual(expectedOptions);
});
