import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { offsetPosition } from "@tidyshift/fakes/positions";
import type { LocationAccess } from "@tidyshift/mobile/src/ports/location";
import { useState, type ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { useObservableValue } from "../useObservableValue";
import { usePolledList } from "./dev-api";
import { SettingSelect } from "./SettingSelect";

const ACCESS_STATES: LocationAccess[] = [
  "granted",
  "undetermined",
  "denied",
  "blocked",
  "approximate",
  "services_off",
];

export function LocationSection({
  phone,
}: {
  phone: PhoneControls;
}): ReactNode {
  const { location } = phone.device;
  const sites = usePolledList<Coordinates & { id: string; name: string }>(
    "sites",
  );
  const [siteId, setSiteId] = useState<string>();
  const position = useObservableValue(location.position);
  const site = sites.find(({ id }) => id === siteId) ?? sites[0];

  function movePhone(distanceMeters: number, mocked = false): void {
    const offset = {
      northMeters: -0.6 * distanceMeters,
      eastMeters: -0.8 * distanceMeters,
    };
    location.position.set({
      ...offsetPosition(site ?? DEMO_ADDRESSES.lumen, offset),
      mocked,
    });
  }

  function removeSignal(): void {
    location.position.set(null);
    // The running app would keep using its last fix for two minutes.
    phone.restartApp();
  }

  return (
    <section>
      <h2>Location</h2>
      <div className="controls">
        <SettingSelect
          label="Permission"
          options={ACCESS_STATES}
          setting={location.access}
          phone={phone}
        />
        <label>
          Relative to
          <select
            value={site?.id}
            onChange={({ target }) => setSiteId(target.value)}
          >
            {sites.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        </label>
      </div>
      <div className="controls">
        <button onClick={() => movePhone(60)}>60 m away</button>
        <button onClick={() => movePhone(2000)}>2 km away</button>
        <button onClick={() => movePhone(0, true)}>Mock location</button>
        <button onClick={removeSignal}>No GPS signal</button>
      </div>
      <small>
        {position
          ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
          : "No position"}
      </small>
    </section>
  );
}
