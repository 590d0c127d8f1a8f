import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ScheduleScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Schedule" />
    </Screen>
  );
}
