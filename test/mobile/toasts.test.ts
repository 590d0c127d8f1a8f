import { act, fireEvent, screen } from "@testing-library/react-native";
import { FullWindowOverlay } from "react-native-screens";
import { toast } from "sonner-native";
import { createTestAbsence } from "../support/absences";
import {
  createTestServer,
  openApp,
  setAirplaneMode,
} from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import { createStaffedCompany } from "../support/scenarios";

test("shows a toast without the overlay that confines VoiceOver to it", async () => {
  await openApp(await createTestServer());
  await screen.findByText("Sign in or get started");

  act(() => void toast.success("Saved"));

  await screen.findByText("Saved");
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay).length).toBe(0);
});

test("saves the edits made after a failure when the toast's retry is pressed", async () => {
  const server = await createTestServer();
  const { owner, cleaner } = await createStaffedCompany(server);
  const absence = await createTestAbsence(owner, cleaner);
  const device = await openApp(server, owner);
  await pressControl("tab", "Team");
  await pressButton(/^Ana Horvat/);
  await pressButton(/^Sick/);
  await pressControl("radio", "2 days");
  setAirplaneMode(device, true);
  await pressButton("Save absence");
  await screen.findByText(/No answer from the server/);
  setAirplaneMode(device, false);
  await pressControl("radio", "Holiday");

  fireEvent.press(screen.getByText("Try again"));

  await screen.findByText(/^Absence saved/);
  expect((await owner.get(`/absences/${absence.id}`)).kind).toBe("vacation");
});
