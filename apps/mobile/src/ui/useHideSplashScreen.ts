import { hide } from "expo-splash-screen";
import { useEffect } from "react";

/** Each screen that can be the first one calls this, so the splash stays until there is something to show. */
export function useHideSplashScreen(): void {
  useEffect(() => {
    hide();
  }, []);
}
