import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ImportScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Import" />
    </Screen>
  );
}
