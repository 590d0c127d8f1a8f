import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function AttendanceScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Attendance" />
    </Screen>
  );
}
