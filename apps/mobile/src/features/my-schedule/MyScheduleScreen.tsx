import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function MyScheduleScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MySchedule" />
    </Screen>
  );
}
