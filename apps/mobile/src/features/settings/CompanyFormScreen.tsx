import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function CompanyFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CompanyForm" />
    </Screen>
  );
}
