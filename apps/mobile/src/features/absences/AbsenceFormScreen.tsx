import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function AbsenceFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="AbsenceForm" />
    </Screen>
  );
}
