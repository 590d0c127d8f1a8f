import type { Email, Mailer } from "@tidyshift/server/ports/mailer";

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentEmails: Email[];
  /** While false, `send` rejects and `checkConnection` resolves to false. */
  isAvailable: boolean;
}

export function createFakeMailer(): FakeMailer {
  const mailer: FakeMailer = {
    sentEmails: [],
    isAvailable: true,
    send(email) {
      if (!mailer.isAvailable) {
        return Promise.reject(new Error("FakeMailer.isAvailable is false"));
      }
      mailer.sentEmails.push(email);
      return Promise.resolve();
    },
    checkConnection: () => Promise.resolve(mailer.isAvailable),
  };
  return mailer;
}
