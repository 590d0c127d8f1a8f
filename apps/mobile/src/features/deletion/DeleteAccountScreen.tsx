import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="DeleteAccount" />
    </Screen>
  );
}
