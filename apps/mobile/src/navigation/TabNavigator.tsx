import { TabBarLayoutCallbackContext } from "@react-navigation/bottom-tabs";
import { useQueryClient } from "@tanstack/react-query";
import { useContext, type ReactNode } from "react";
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
        <TabBarFrame>
          {renderAccessory?.(props.state.routeNames[props.state.index])}
          <TabBar {...props} />
        </TabBarFrame>
      )}
    >
      {children}
    </Tabs.Navigator>
  );
}

/** Reports the height of the tab bar with its accessory, which the toasts clear. */
function TabBarFrame({ children }: { children: ReactNode }): ReactNode {
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  return (
    <View onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}>
      {children}
    </View>
  );
}
