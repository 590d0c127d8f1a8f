export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept the email. Call it outside database transactions. */
  send: (email: Email) => Promise<void>;
}
