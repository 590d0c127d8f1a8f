import { screen } from "@testing-library/react-native";
import { createTestServer } from "../support/mobile/app";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import { createClosedEntry } from "../support/time-entries";

test("shows the actor, the change and the reason of an edited time entry in the activity log", async () => {
  const server = await createTestServer();
  const { owner } = await createClosedEntry(server);
  await openMoreMenuItem(server, owner, "Attendance");
  await pressButton(/Ana Horvat/);
  await pressButton("Correct time");
  await pickDateOrTime(/Clock out/, "08:20");
  await pressControl("radio", "Forgot to clock out");
  await fillField("Reason", "Confirmed by the caretaker.");
  await pressButton("Save correction");
  await screen.findByText("Correction saved");

  await pressButton("Back");
  await pressButton("Back");
  await pressButton("Activity log");

  const event = await screen.findByRole("button", {
    name: /Marta corrected a time entry/,
  });
  expect(event).toHaveTextContent(/Ana Horvat · Lumen Offices, 11 Jan/);
  expect(event).toHaveTextContent(/Clock out\s*08:00\s*08:20/);
  expect(event).toHaveTextContent(
    /Reason: Forgot to clock out\. Confirmed by the caretaker\./,
  );
});
