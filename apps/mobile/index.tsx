import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createNativePorts } from "./src/adapters/native-ports";
import { App } from "./src/App";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled",
  );
}
const ports = createNativePorts(apiUrl);

function Root(): ReactNode {
  return (
    <SafeAreaProvider>
      <App ports={ports} />
    </SafeAreaProvider>
  );
}

void preventAutoHideAsync();
registerRootComponent(Root);
