import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ClientFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ClientForm" />
    </Screen>
  );
}
