import type { Tokens } from "@tidyshift/domain/schemas/auth";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { callDevRoute } from "./dev-api";

export function UserSection({ phone }: { phone: PhoneControls }): ReactNode {
  return (
    <section>
      <h2>Sign in as</h2>
      <div className="controls">
        {Object.entries(DEMO_USERS).map(([role, { name, email }]) => (
          <button
            key={role}
            onClick={() =>
              void callDevRoute<Tokens>("sessions", { email }).then(
                phone.switchUser,
              )
            }
          >
            {name} <small>{role}</small>
          </button>
        ))}
        <button onClick={() => void phone.switchUser(null)}>Nobody</button>
      </div>
    </section>
  );
}
