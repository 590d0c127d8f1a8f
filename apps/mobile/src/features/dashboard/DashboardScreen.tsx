import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function DashboardScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Dashboard" />
    </Screen>
  );
}
