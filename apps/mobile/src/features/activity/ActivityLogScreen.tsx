import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ActivityLogScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ActivityLog" />
    </Screen>
  );
}
