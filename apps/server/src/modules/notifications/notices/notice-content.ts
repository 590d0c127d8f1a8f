import type { EmailContent } from "../../../rendering/email";

/** What one kind of notice says, in plain text, for both channels. */
export interface NoticeContent {
  /** The push message's title and the email's subject. */
  title: string;
  pushBody: string;
  /** For a notice that is soon out of date. */
  pushTtlSeconds?: number;
  email: Pick<
    EmailContent,
    "heading" | "subheading" | "paragraphs" | "quotation" | "facts"
  >;
  /** The read-only page that a client's email links to. */
  clientLink?: {
    label: string;
    target: { shiftId: string } | { damageReportId: string };
  };
}
