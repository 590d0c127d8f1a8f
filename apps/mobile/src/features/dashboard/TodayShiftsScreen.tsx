import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function TodayShiftsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="TodayShifts" />
    </Screen>
  );
}
