import { App } from "@tidyshift/mobile/src/App";
import { useEffect, useState, type ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { createPhoneControls } from "./phone-controls";
import { useObservableValue } from "./useObservableValue";

const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export const PHONE_READY_EVENT = "phoneready";

export function PhoneApp(): ReactNode {
  const [phone] = useState(createPhoneControls);
  const launchCount = useObservableValue(phone.launchCount);

  useEffect(() => {
    window.phone = phone;
    window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
  }, [phone]);

  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <App key={launchCount} ports={phone.device} />
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </SafeAreaInsetsContext>
  );
}
