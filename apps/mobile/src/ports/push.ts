import type { PermissionState } from "./permission-state";

export interface PushListeners {
  /** A message arrived while the app was in the foreground. */
  onMessage: () => void;
  onTap: () => void;
  onTokenChange: () => void;
}

export interface Push {
  getAccess: () => Promise<PermissionState>;
  /** Shows the system's prompt if it still can be shown. */
  requestAccess: () => Promise<PermissionState>;
  /** Resolves to null in a build without push. Rejects if the push service cannot be reached. */
  getToken: () => Promise<string | null>;
  /** Messages are shown in the foreground only while subscribed. Returns a function that unsubscribes. */
  subscribe: (listeners: PushListeners) => () => void;
  /** The unvalidated `data` of the message that was tapped last, which may have launched the app. */
  getTappedData: () => unknown;
  clearTappedData: () => void;
  /** Removes the delivered messages and asks the system to deliver no more until the next `getToken`. */
  unregister: () => Promise<void>;
}
