import type { Language } from "@tidyshift/domain/languages";
import type { Email } from "../ports/mailer";
import { renderTemplate } from "./templates";

/** Plain text throughout. The HTML part and the text part are both built from it. */
export interface EmailContent {
  subject: string;
  /** Shown above the heading: the company that the email is from. */
  senderName: string;
  heading: string;
  paragraphs: string[];
  facts?: { label: string; value: string }[];
  action?: { label: string; url: string };
  code?: { label?: string; value: string };
  footnote: string;
}

function renderTextPart({
  heading,
  paragraphs,
  facts = [],
  action,
  code,
  footnote,
}: EmailContent): string {
  const blocks = [
    heading,
    ...paragraphs,
    facts.map(({ label, value }) => `${label}: ${value}`).join("\n"),
    action && `${action.label}: ${action.url}`,
    code?.label,
    code?.value,
    footnote,
  ];
  return blocks.filter(Boolean).join("\n\n");
}

export function renderEmail(
  recipient: { email: string; language: Language },
  content: EmailContent,
): Email {
  return {
    to: recipient.email,
    // A site or company name may contain a line break, and a header may not.
    subject: content.subject.replace(/\s*[\r\n]\s*/g, " "),
    text: renderTextPart(content),
    html: renderTemplate("email", { ...content, language: recipient.language }),
  };
}
