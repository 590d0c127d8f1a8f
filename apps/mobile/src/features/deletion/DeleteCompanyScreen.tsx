import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function DeleteCompanyScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="DeleteCompany" />
    </Screen>
  );
}
