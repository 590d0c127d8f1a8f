import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ReportDamageScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ReportDamage" />
    </Screen>
  );
}
