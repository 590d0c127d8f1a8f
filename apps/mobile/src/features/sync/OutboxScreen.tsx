import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function OutboxScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Outbox" />
    </Screen>
  );
}
