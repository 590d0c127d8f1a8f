import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function TimesheetsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Timesheets" />
    </Screen>
  );
}
