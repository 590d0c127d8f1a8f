import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function TimesheetScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Timesheet" />
    </Screen>
  );
}
