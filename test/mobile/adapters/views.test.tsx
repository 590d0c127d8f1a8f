import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createFakeDevice } from "@tidyshift/fakes/mobile/fake-device";
import { NativeDateTimePicker } from "@tidyshift/mobile/src/adapters/NativeDateTimePicker";
import { NativeSiteMap } from "@tidyshift/mobile/src/adapters/NativeSiteMap";
import { createAppI18n } from "@tidyshift/mobile/src/i18n/language";
import { PortsContext } from "@tidyshift/mobile/src/ports/ports";
import { ToastProvider } from "@tidyshift/mobile/src/ui/ToastHost";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Circle: "MapCircle",
  Marker: "MapMarker",
  Polyline: "MapPolyline",
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PIN = { lat: 45.8, lng: 16 };

function renderAdapter(element) {
  const device = createFakeDevice({ http: {} });
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <PortsContext value={device}>
        <I18nextProvider i18n={createAppI18n(device)}>
          <ToastProvider>{element}</ToastProvider>
        </I18nextProvider>
      </PortsContext>
    </SafeAreaInsetsContext>,
  );
}

function getSystemPickerProps() {
  return Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType("DateTimePicker").props;
}

function confirmSystemPicker(date) {
  act(() => getSystemPickerProps().onValueChange({}, date));
  if (Platform.OS === "ios") {
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
}

test("draws the geofence around the pin in meters", () => {
  renderAdapter(<NativeSiteMap pin={PIN} geofenceMeters={150} />);

  expect(screen.UNSAFE_getByType("MapCircle").props).toMatchObject({
    center: { latitude: 45.8, longitude: 16 },
    radius: 150,
  });
});

test.each([
  ["MapView", "press"],
  ["MapMarker", "dragEnd"],
])("moves the pin on %s %s", (type, eventName) => {
  const onMovePin = jest.fn();
  renderAdapter(
    <NativeSiteMap pin={PIN} geofenceMeters={150} onMovePin={onMovePin} />,
  );

  fireEvent(screen.UNSAFE_getByType(type), eventName, {
    nativeEvent: { coordinate: { latitude: 45.9, longitude: 16.1 } },
  });

  expect(onMovePin).toHaveBeenCalledWith({ lat: 45.9, lng: 16.1 });
});

test("shows a wall time in UTC, whatever the phone's time zone", () => {
  renderAdapter(
    <NativeDateTimePicker mode="time" title="Start" value="06:30" />,
  );

  expect(getSystemPickerProps()).toMatchObject({
    timeZoneName: "UTC",
    value: new Date("2000-01-01T06:30Z"),
  });
});

test.each([
  ["time", "06:30", "23:45"],
  ["date", "2027-01-11", "2027-03-28"],
])("reports the picked %s", (mode, value, expectedValue) => {
  const onChange = jest.fn();
  renderAdapter(
    <NativeDateTimePicker
      mode={mode}
      title="Start"
      value={value}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  confirmSystemPicker(new Date("2027-03-28T23:45Z"));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
