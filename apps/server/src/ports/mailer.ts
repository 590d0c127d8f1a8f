export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The mail server has refused the recipient or the content for good, so a retry would fail too. */
export class EmailRefusedError extends Error {}

export interface Mailer {
  /** Rejects if the mail server does not accept the email. Call it outside database transactions. */
  send: (email: Email) => Promise<void>;
  /** Resolves to false if the mail server cannot be reached or refuses the login. */
  checkConnection: () => Promise<boolean>;
}
