import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function HoursScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Hours" />
    </Screen>
  );
}
