import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ClosureFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ClosureForm" />
    </Screen>
  );
}
