import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function DamageReportDetailScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="DamageReportDetail" />
    </Screen>
  );
}
