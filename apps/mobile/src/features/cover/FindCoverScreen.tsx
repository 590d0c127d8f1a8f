import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function FindCoverScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="FindCover" />
    </Screen>
  );
}
