import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function PortalVisitsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PortalVisits" />
    </Screen>
  );
}
