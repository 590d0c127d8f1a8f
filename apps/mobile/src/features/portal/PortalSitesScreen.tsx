import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function PortalSitesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="PortalSites" />
    </Screen>
  );
}
