import type { ObservableValue } from "@tidyshift/fakes/mobile/observable-value";
import type { ReactNode } from "react";
import type { PhoneControls } from "../phone-controls";
import { useObservableValue } from "../useObservableValue";

interface SettingSelectProps<Value> {
  label: string;
  options: readonly Value[];
  setting: ObservableValue<Value>;
  phone: PhoneControls;
}

/** Changes a system setting of the phone, such as a permission, and returns to the app. */
export function SettingSelect<Value extends string>({
  label,
  options,
  setting,
  phone,
}: SettingSelectProps<Value>): ReactNode {
  const value = useObservableValue(setting);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => {
          setting.set(target.value as Value);
          phone.resumeApp();
        }}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
