import { useEffect, type ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { useObservableValue } from "../useObservableValue";
import { usePolledList } from "./dev-api";

interface SentPush {
  index: number;
  to: string;
  title: string;
  body: string;
  data: unknown;
}

export function PushSection({ phone }: { phone: PhoneControls }): ReactNode {
  const { push } = phone.device;
  const token = useObservableValue(push.token);
  const messages = usePolledList<SentPush>("pushes");
  const lastReceivedIndex = messages.find(({ to }) => to === token)?.index;

  useEffect(() => {
    if (lastReceivedIndex !== undefined) {
      push.receiveMessage();
    }
  }, [lastReceivedIndex, push]);

  return (
    <section>
      <h2>Sent pushes</h2>
      <small>
        {token === null
          ? "The phone has no push token. “Sign in as” gives it one."
          : `Token: ${token}`}
      </small>
      {messages.length === 0 && (
        <small>
          Users who have been signed in above get their notices here. Others get
          email.
        </small>
      )}
      {messages.map(({ index, to, title, body, data }) => (
        <button
          key={index}
          style={{ display: "grid", maxWidth: "none", textAlign: "left" }}
          disabled={to !== token}
          title={
            to === token
              ? "Open on the phone"
              : "Sign in as its recipient to open it"
          }
          onClick={() => push.tapMessage(data)}
        >
          <strong>{title}</strong>
          {body}
          <small>{to}</small>
        </button>
      ))}
    </section>
  );
}
