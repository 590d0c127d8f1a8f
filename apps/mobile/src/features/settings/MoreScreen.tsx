import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function MoreScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="More" />
    </Screen>
  );
}
