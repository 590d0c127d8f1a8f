import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TabBar } from "../ui/TabBar";
import { Tabs } from "./StackNavigator";

/** `children` are Tabs.Screen elements. The result of `renderAccessory` sits on top of the tab bar. */
export function TabNavigator({
  renderAccessory,
  children,
}: {
  renderAccessory?: (tabName: string | undefined) => ReactNode;
  children: ReactNode;
}): ReactNode {
  const queryClient = useQueryClient();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      // Tab screens stay mounted, so their queries would not refetch on return.
      screenListeners={{
        focus: () =>
          void queryClient.refetchQueries(
            { type: "active", stale: true },
            { cancelRefetch: false },
          ),
      }}
      tabBar={(props) => (
        <View>
          {renderAccessory?.(props.state.routeNames[props.state.index])}
          <TabBar {...props} />
        </View>
      )}
    >
      {children}
    </Tabs.Navigator>
  );
}
