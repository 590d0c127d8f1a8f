import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function MemberFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MemberForm" />
    </Screen>
  );
}
