import type { PermissionState } from "@tidyshift/mobile/src/ports/permission-state";
import type { Push, PushListeners } from "@tidyshift/mobile/src/ports/push";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";

export interface FakePush extends Push {
  access: ObservableValue<PermissionState>;
  /** While it is null, the phone has no push and its user gets email. */
  token: ObservableValue<string | null>;
  receiveMessage: () => void;
  /** Before the app is launched, this is the tap that launches it. */
  tapMessage: (data: unknown) => void;
}

/** The user always allows notifications when the system's prompt appears. */
export function createFakePush(): FakePush {
  const access = createObservableValue<PermissionState>("granted");
  const token = createObservableValue<string | null>(null);
  const subscribers = new Set<PushListeners>();
  let tappedData: unknown;

  token.subscribe(() =>
    subscribers.forEach(({ onTokenChange }) => onTokenChange()),
  );

  return {
    access,
    token,
    receiveMessage: () => subscribers.forEach(({ onMessage }) => onMessage()),
    tapMessage(data) {
      tappedData = data;
      subscribers.forEach(({ onTap }) => onTap());
    },
    getAccess: () => Promise.resolve(access.get()),
    requestAccess() {
      if (access.get() !== "blocked") {
        access.set("granted");
      }
      return Promise.resolve(access.get());
    },
    getToken: () => Promise.resolve(token.get()),
    subscribe(listeners) {
      subscribers.add(listeners);
      return () => subscribers.delete(listeners);
    },
    getTappedData: () => tappedData,
    clearTappedData() {
      tappedData = undefined;
    },
    unregister: () => Promise.resolve(),
  };
}
