import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { useObservableValue } from "../useObservableValue";

export function DeviceSection({ phone }: { phone: PhoneControls }): ReactNode {
  const isOnline = useObservableValue(phone.device.isOnline);
  const openedUrl = useObservableValue(phone.device.links.openedUrl);
  return (
    <section>
      <h2>Phone</h2>
      <div className="controls">
        <label>
          <input
            type="checkbox"
            checked={!isOnline}
            onChange={() => phone.device.isOnline.set(!isOnline)}
          />
          Airplane mode
        </label>
        <button onClick={phone.restartApp}>Restart app</button>
      </div>
      {openedUrl !== null && <small>Last opened: {openedUrl}</small>}
    </section>
  );
}
