import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";

/** The entry point provides `ports` and the safe area insets. */
export function App({ ports }: { ports: Ports }): ReactNode {
  const [i18n] = useState(() => createAppI18n(ports));
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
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
                <AuthProvider><RootNavigator /></AuthProvider>
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </I18nextProvider>
      </PortsContext>
    </GestureHandlerRootView>
  );
}
