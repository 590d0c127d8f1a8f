import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ShiftFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ShiftForm" />
    </Screen>
  );
}
