import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function PortalDamageReportScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PortalDamageReport" />
    </Screen>
  );
}
