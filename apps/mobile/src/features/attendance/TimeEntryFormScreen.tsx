import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function TimeEntryFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="TimeEntryForm" />
    </Screen>
  );
}
