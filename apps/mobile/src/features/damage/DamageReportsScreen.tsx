import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function DamageReportsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="DamageReports" />
    </Screen>
  );
}
