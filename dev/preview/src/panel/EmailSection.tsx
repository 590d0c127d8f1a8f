import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { usePolledList } from "./dev-api";

interface SentEmail {
  index: number;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export function EmailSection({ phone }: { phone: PhoneControls }): ReactNode {
  const emails = usePolledList<SentEmail>("emails");
  return (
    <section>
      <h2>Sent emails</h2>
      {emails.length === 0 && (
        <small>Sign-in codes, invites and notices appear here.</small>
      )}
      {emails.map(({ index, to, subject, text, html }) => {
        const inviteUrl = /\S+\/invite\/\S+/.exec(text)?.[0];
        return (
          <details key={index}>
            <summary>
              {subject} <small>{to}</small>
            </summary>
            {inviteUrl !== undefined && (
              <button
                onClick={() => phone.device.links.incomingUrl.set(inviteUrl)}
              >
                Open the link on the phone
              </button>
            )}
            <iframe
              title={subject}
              className="email"
              sandbox="allow-popups allow-popups-to-escape-sandbox"
              srcDoc={`<base target="_blank">${html}`}
            />
          </details>
        );
      })}
    </section>
  );
}
