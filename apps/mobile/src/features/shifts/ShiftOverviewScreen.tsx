import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ShiftOverviewScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ShiftOverview" />
    </Screen>
  );
}
