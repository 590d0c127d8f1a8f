import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function MyShiftScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MyShift" />
    </Screen>
  );
}
