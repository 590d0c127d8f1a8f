import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useColors } from "./theme";

export type RefreshControlElement = ReactElement<RefreshControlProps>;

/** Pull to refresh. It refetches every query in use, including the account, so a changed permission applies too. */
export function useRefreshControl(): RefreshControlElement {
  const colors = useColors();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshQueries()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
