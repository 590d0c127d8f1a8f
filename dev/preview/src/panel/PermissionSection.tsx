import type { PermissionState } from "@tidyshift/mobile/src/ports/permission-state";
import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { SettingSelect } from "./SettingSelect";

const PERMISSION_STATES: PermissionState[] = [
  "granted",
  "undetermined",
  "denied",
  "blocked",
];

export function PermissionSection({
  phone,
}: {
  phone: PhoneControls;
}): ReactNode {
  const { camera, photoLibrary, push } = phone.device;
  return (
    <section>
      <h2>Permissions</h2>
      <div className="controls">
        <SettingSelect
          label="Camera"
          options={PERMISSION_STATES}
          setting={camera.access}
          phone={phone}
        />
        <SettingSelect
          label="Photo library"
          options={["granted", "denied"]}
          setting={photoLibrary.access}
          phone={phone}
        />
        <SettingSelect
          label="Notifications"
          options={PERMISSION_STATES}
          setting={push.access}
          phone={phone}
        />
      </div>
    </section>
  );
}
