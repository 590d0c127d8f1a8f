import { screen } from "@testing-library/react-native";
import { createFourDailySeries } from "../support/absences";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { createStaffedCompany } from "../support/scenarios";
import { listShifts } from "../support/schedule";

async function openSchedule() {
  const server = await createTestServer();
  const scenario = await createStaffedCompany(server);
  await createFourDailySeries(scenario);
  await openApp(server, scenario.owner);
  await pressControl("tab", "Schedule");
  return scenario;
}

async function openClosureForm() {
  await pressButton("More actions");
  await pressButton("Holiday or closure");
}

test("shows the count of a closure and then cancels those shifts", async () => {
  const { owner } = await openSchedule();
  await openClosureForm();
  await pressButton(/^Sites/);
  await pressControl("checkbox", /Lumen Offices/);
  await pressButton("Done");
  await pressControl("radio", "2 days");

  await pressButton("Cancel 8 shifts");

  await screen.findByText("8 shifts cancelled");
  const shifts = await listShifts(owner);
  expect(shifts.filter(({ status }) => status === "canceled")).toHaveLength(8);
});

test("starts a closure on the date that the schedule shows", async () => {
  await openSchedule();
  await pickDateOrTime("11–17 Jan", "2027-01-27");

  await openClosureForm();

  expect(await screen.findByRole("button", { name: "From" })).toHaveTextContent(
    /27 Jan 2027/,
  );
});
