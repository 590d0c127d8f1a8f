import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function StatementScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Statement" />
    </Screen>
  );
}
