import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function PortalVisitScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PortalVisit" />
    </Screen>
  );
}
