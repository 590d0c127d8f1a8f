import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

/** Waits for an enabled control with that role and name, and presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the time field or date row `name` and enters "HH:mm" or "YYYY-MM-DD" in the fake picker. */
export async function pickDateOrTime(name, value) {
  await pressButton(name);
  await fillField(value.includes(":") ? "HH:mm" : "YYYY-MM-DD", value);
  await pressButton("Done");
}

export async function refreshScreen() {
  await act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );
}
