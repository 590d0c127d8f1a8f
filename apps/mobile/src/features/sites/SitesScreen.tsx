import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function SitesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Sites" />
    </Screen>
  );
}
