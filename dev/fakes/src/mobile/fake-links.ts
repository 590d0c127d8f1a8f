import type { Links } from "@tidyshift/mobile/src/ports/links";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";

export interface FakeLinks extends Links {
  /** Setting it opens the app with that link. */
  incomingUrl: ObservableValue<string | null>;
  /** The last URL that the app opened, or "app-settings:" for the system settings. */
  openedUrl: ObservableValue<string | null>;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrl = createObservableValue<string | null>(null);
  const openedUrl = createObservableValue<string | null>(null);

  function openUrl(url: string): Promise<void> {
    openedUrl.set(url);
    return Promise.resolve();
  }

  return {
    incomingUrl,
    openedUrl,
    subscribe: (onLink) =>
      incomingUrl.subscribe((url) => {
        if (url !== null) {
          onLink(url);
          incomingUrl.set(null);
        }
      }),
    openUrl,
    openSettings: () => openUrl("app-settings:"),
    openLocationSettings: () => openUrl("app-settings:location"),
  };
}
