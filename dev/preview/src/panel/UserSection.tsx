import type { Tokens } from "@tidyshift/domain/schemas/auth";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { callDevRoute } from "./dev-api";

export function UserSection({ phone }: { phone: PhoneControls }): ReactNode {
  async function signInAs(email: string): Promise<void> {
    await phone.switchUser(await callDevRoute<Tokens>("sessions", { email }));
    // A token per user stands for their own phone, which keeps getting push while the preview shows someone else.
    phone.device.push.token.set(`ExponentPushToken[${email}]`);
  }

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="controls">
        {Object.entries(DEMO_USERS).map(([role, { name, email }]) => (
          <button key={role} onClick={() => void signInAs(email)}>
            {name} <small>{role}</small>
          </button>
        ))}
        <button onClick={() => void phone.switchUser(null)}>Nobody</button>
      </div>
    </section>
  );
}
