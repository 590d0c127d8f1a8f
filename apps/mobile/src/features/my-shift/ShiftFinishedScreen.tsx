import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ShiftFinishedScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ShiftFinished" />
    </Screen>
  );
}
