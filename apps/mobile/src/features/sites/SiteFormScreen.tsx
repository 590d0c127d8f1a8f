import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function SiteFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="SiteForm" />
    </Screen>
  );
}
