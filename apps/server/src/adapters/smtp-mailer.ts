import { createTransport } from "nodemailer";
import { z } from "zod";
import { EmailRefusedError, type Mailer } from "../ports/mailer";

// Below the app's 10 s request timeout, because a sign-in request waits for its email.
const SMTP_TIMEOUT_MILLISECONDS = 8000;

// A 5xx reply to AUTH, STARTTLS or MAIL FROM is a fault of the settings, not of one email.
const permanentRefusalSchema = z.object({
  command: z.enum(["RCPT TO", "DATA"]),
  responseCode: z.number().min(500),
  message: z.string(),
});

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** A relay on loopback has no certificate that is valid for its address. */
export function getTlsOptions(
  smtpUrl: string,
): { ignoreTLS: true } | { requireTLS: true } {
  return LOOPBACK_HOSTNAME.test(new URL(smtpUrl).hostname)
    ? { ignoreTLS: true }
    : { requireTLS: true };
}

export function createSmtpMailer({
  smtpUrl,
  from,
}: {
  smtpUrl: string;
  from: string;
}): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    ...getTlsOptions(smtpUrl),
    dnsTimeout: SMTP_TIMEOUT_MILLISECONDS,
    connectionTimeout: SMTP_TIMEOUT_MILLISECONDS,
    greetingTimeout: SMTP_TIMEOUT_MILLISECONDS,
    socketTimeout: SMTP_TIMEOUT_MILLISECONDS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from, to, subject, text, html });
      } catch (error) {
        const refusal = permanentRefusalSchema.safeParse(error);
        throw refusal.success
          ? new EmailRefusedError(refusal.data.message)
          : error;
      }
    },
    checkConnection: () => transport.verify().catch(() => false),
  };
}
