import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import type { Connectivity } from "../ports/http";

/** Tells TanStack Query when the phone is online and the app is in the foreground. Returns a function that stops. */
export function connectDeviceState(connectivity: Connectivity): () => void {
  onlineManager.setEventListener(connectivity.subscribe);
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state !== "background"),
  );
  return () => subscription.remove();
}

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () =>
    onlineManager.isOnline(),
  );
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
