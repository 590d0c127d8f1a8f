import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function TimeEntryDetailScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="TimeEntryDetail" />
    </Screen>
  );
}
