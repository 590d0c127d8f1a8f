import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { connectDeviceState } from "./api/device-state";
import { AuthProvider } from "./auth/AuthProvider";
import { createAppI18n } from "./i18n/language";
import { RootNavigator } from "./navigation/RootNavigator";
import { PortsContext, type Ports } from "./ports/ports";
import { ErrorBoundary } from "./ui/ErrorBoundary";
import { ToastProvider } from "./ui/ToastHost";

/** The entry point provides `ports` and the safe area insets. */
export function App({ ports }: { ports: Ports }): ReactNode {
  const [i18n] = useState(() => createAppI18n(ports));
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  useEffect(() => connectDeviceState(ports.connectivity), [ports]);

  if (!areFontsLoaded && fontError === null) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <PortsContext value={ports}>
        <I18nextProvider i18n={i18n}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ToastProvider>
              <ErrorBoundary>
                <AuthProvider>
                  <RootNavigator />
                </AuthProvider>
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </I18nextProvider>
      </PortsContext>
    </GestureHandlerRootView>
  );
}
