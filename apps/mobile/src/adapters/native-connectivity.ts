import { addEventListener } from "@react-native-community/netinfo";
import type { Connectivity } from "../ports/http";

export const nativeConnectivity: Connectivity = {
  // An unknown state counts as online: a request that fails is retried, while one that is never made waits.
  subscribe: (onChange) =>
    addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
