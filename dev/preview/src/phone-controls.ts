import { focusManager } from "@tanstack/react-query";
import type { Tokens } from "@tidyshift/domain/schemas/auth";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import {
  createFakeDevice,
  type FakeDevice,
} from "@tidyshift/fakes/mobile/fake-device";
import {
  createObservableValue,
  type ObservableValue,
} from "@tidyshift/fakes/mobile/observable-value";
import { offsetPosition } from "@tidyshift/fakes/positions";
import {
  removeTokens,
  saveTokens,
} from "@tidyshift/mobile/src/auth/token-storage";
import { BrowserLineGraph } from "./BrowserLineGraph";
import { downloadFile } from "./download-file";
import { createDrawingLoader } from "./drawn-photos";
import { pickBrowserFile } from "./pick-browser-file";
import { getApiUrl } from "./preview-settings";

/** What the dev panel and the browser tests can do to the phone, as `window.phone` of its frame. */
export interface PhoneControls {
  device: FakeDevice;
  /** Counts the launches of the app. */
  launchCount: ObservableValue<number>;
  restartApp: () => void;
  /** Restarts the app signed in with `tokens`, or signed out if they are null. */
  switchUser: (tokens: Tokens | null) => Promise<void>;
  /** Sends the app to the background and back, as a visit to the system settings does. */
  resumeApp: () => void;
}

declare global {
  interface Window {
    phone?: PhoneControls;
  }
}

function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice({
    http: { apiUrl: getApiUrl(), fetch: (url, init) => fetch(url, init) },
    storage: {
      getItem: (key) => localStorage.getItem(key),
      setItem: (key, value) => localStorage.setItem(key, value),
      removeItem: (key) => localStorage.removeItem(key),
    },
    deviceLocale: { languageTags: [...navigator.languages] },
    loadSamplePhoto: createDrawingLoader(),
  });
  device.documents.sharedFile.subscribe((file) => {
    if (file) {
      downloadFile(file);
    }
  });
  device.location.position.set(
    offsetPosition(DEMO_ADDRESSES.lumen, { northMeters: -36, eastMeters: -48 }),
  );
  return {
    ...device,
    documents: { ...device.documents, pick: pickBrowserFile },
    LineGraph: BrowserLineGraph,
  };
}

export function createPhoneControls(): PhoneControls {
  const device = createBrowserDevice();
  const launchCount = createObservableValue(1);

  function restartApp(): void {
    launchCount.set(launchCount.get() + 1);
  }

  return {
    device,
    launchCount,
    restartApp,
    async switchUser(tokens) {
      await (tokens ? saveTokens(device, tokens) : removeTokens(device));
      restartApp();
    },
    resumeApp() {
      focusManager.setFocused(false);
      setTimeout(() => focusManager.setFocused(true));
    },
  };
}
