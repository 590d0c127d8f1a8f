import type { Language } from "@tidyshift/domain/languages";
import type { Email } from "../ports/mailer";
import { toSingleLine } from "./single-line";
import { renderTemplate } from "./templates";

const CHIP_COLORS = {
  neutral: { text: "#56625E", background: "#ECE9E1" },
  warning: { text: "#874A00", background: "#FDEED2" },
  danger: { text: "#B3281E", background: "#FCE9E5" },
};

interface EmailFact {
  label: string;
  value: string;
  /** Key figures stand side by side above the other facts. */
  isKeyFigure?: boolean;
  /** Shows the value as a status chip. */
  chipTone?: keyof typeof CHIP_COLORS;
}

/** Plain text throughout. The HTML part and the text part are both built from it. */
export interface EmailContent {
  subject: string;
  /** Shown above the heading: the company that the email is from. */
  senderName: string;
  heading: string;
  subheading?: string;
  paragraphs: string[];
  /** Text that a user wrote. */
  quotation?: string;
  facts?: EmailFact[];
  action?: { label: string; url: string };
  code?: { label?: string; value: string };
  footnote: string;
}

function renderTextPart({
  heading,
  subheading,
  paragraphs,
  quotation,
  facts = [],
  action,
  code,
  footnote,
}: EmailContent): string {
  const blocks = [
    heading,
    subheading,
    ...paragraphs,
    quotation,
    facts.map(({ label, value }) => `${label}: ${value}`).join("\n"),
    action && `${action.label}: ${action.url}`,
    code?.label,
    code?.value,
    footnote,
  ];
  return blocks.filter(Boolean).join("\n\n");
}

function renderHtmlPart(
  { facts = [], ...content }: EmailContent,
  language: Language,
): string {
  return renderTemplate("email", {
    ...content,
    language,
    keyFigures: facts.filter((fact) => fact.isKeyFigure),
    facts: facts
      .filter((fact) => !fact.isKeyFigure)
      .map((fact) => ({
        ...fact,
        chipColors: fact.chipTone && CHIP_COLORS[fact.chipTone],
      })),
  });
}

export function renderEmail(
  recipient: { email: string; language: Language },
  content: EmailContent,
): Email {
  return {
    to: recipient.email,
    // A site or company name may contain a line break, and a header may not.
    subject: toSingleLine(content.subject),
    text: renderTextPart(content),
    html: renderHtmlPart(content, recipient.language),
  };
}
