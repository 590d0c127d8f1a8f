import type { ReactNode } from "react";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ProfileFormScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ProfileForm" />
    </Screen>
  );
}
