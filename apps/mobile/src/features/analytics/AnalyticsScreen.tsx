import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function AnalyticsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Analytics" />
    </Screen>
  );
}
