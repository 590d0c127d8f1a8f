import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function TeamScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Team" />
    </Screen>
  );
}
