import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function PortalDamageReportsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PortalDamageReports" />
    </Screen>
  );
}
