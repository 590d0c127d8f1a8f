import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useContext, type ReactNode } from "react";
import { CompanySelectionContext } from "../auth/membership-context";
import { PushNotifications } from "../features/notifications/PushNotifications";
import { useColors, useIsDarkTheme } from "../ui/theme";
import { useHideSplashScreen } from "../ui/useHideSplashScreen";
import type { StackRoutes, TabRoutes } from "./routes";

export const Stack = createNativeStackNavigator<StackRoutes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();

// A form slides up like a modal but stays in the stack, so that it can push other screens.
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 280,
  gestureEnabled: false,
};

/** `children` are Stack.Screen elements. Each screen draws its own header. */
export function StackNavigator({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { background, primary } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const isSignedIn = useContext(CompanySelectionContext) !== null;
  useHideSplashScreen();
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, primary },
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, navigation, children: screens }) => (
          <>
            {screens}
            {isSignedIn && (
              <PushNotifications
                screenName={state.routes[state.index]?.name}
                dispatch={(action) => navigation.dispatch(action)}
              />
            )}
          </>
        )}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
