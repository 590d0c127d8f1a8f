import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  createCompanyWithSubstitute,
  createFourDailySeries,
  createTestAbsence,
  listShiftCleanerIds,
} from "../support/absences";
import {
  createTestServer,
  openApp,
  setAirplaneMode,
} from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openAppWithPush, tapLastPush } from "../support/mobile/push";
import { createTestMember, createTestShift } from "../support/scenarios";
import { listShifts } from "../support/schedule";

async function createScenario() {
  const server = await createTestServer();
  return { server, ...(await createCompanyWithSubstitute(server)) };
}

async function openTeamList({ server, owner }) {
  await openApp(server, owner);
  await pressControl("tab", "Team");
}

/** Ana is sick for one shift. `changeTeam` runs before the app opens. */
async function openCoverScreen(changeTeam) {
  const scenario = await createScenario();
  await createTestShift(scenario.owner, scenario.site, [scenario.cleaner]);
  await createTestAbsence(scenario.owner, scenario.cleaner);
  const changedRecord = await changeTeam?.(scenario);
  await openTeamList(scenario);
  await pressButton(/^Ana Horvat/);
  await pressButton(/1 shift needs cover/);
  await screen.findByText("Ana Horvat is away");
  return { ...scenario, changedRecord };
}

function addThirdCleaner({ owner }) {
  return createTestMember(owner, { name: "Sunita Rai" });
}

function makeSubstituteBusy({ owner, site, substitute }) {
  return createTestShift(owner, site, [substitute]);
}

afterEach(() => jest.restoreAllMocks());

test("covers 12 shifts over three days in at most 6 taps from the Team list", async () => {
  const scenario = await createScenario();
  await createFourDailySeries(scenario);
  await openTeamList(scenario);
  const pressSpy = jest.spyOn(fireEvent, "press");

  await pressButton(/^Ana Horvat/);
  await pressButton("Record absence");
  await pressControl("radio", "3 days");
  await pressButton("Save absence");
  await pressButton("Apply to 12 shifts");

  await screen.findByText("12 shifts changed");
  expect(pressSpy).toHaveBeenCalledTimes(5);
  expect(await listShiftCleanerIds(scenario.owner)).toEqual([
    ...Array(12).fill([scenario.substitute.memberId]),
    ...Array(8).fill([scenario.cleaner.memberId]),
  ]);
});

test("applies the candidate whom the manager chose instead of the suggestion", async () => {
  const { owner, changedRecord: thirdCleaner } =
    await openCoverScreen(addThirdCleaner);
  await pressButton(/^Suggested/);
  await pressControl("radio", /Sunita Rai/);
  await screen.findByText(/tell them yourself: Sunita Rai/);

  await pressButton("Apply to 1 shift");

  await screen.findByText("1 shift changed");
  expect(await listShiftCleanerIds(owner)).toEqual([[thirdCleaner.id]]);
});

test("refreshes the proposal if the suggested substitute has become absent", async () => {
  const { owner, cleaner, substitute } = await openCoverScreen(addThirdCleaner);
  await createTestAbsence(substitute, substitute);

  await pressButton("Apply to 1 shift");

  expect(
    await screen.findByRole("button", { name: "Sunita Rai" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("The schedule has changed")).toBeOnTheScreen();
  expect(await listShiftCleanerIds(owner)).toEqual([[cleaner.memberId]]);
});

test("cancels a shift that has no candidate", async () => {
  const { cleaner } = await openCoverScreen(makeSubstituteBusy);
  await screen.findByText("Nobody is free");

  await pressControl("radio", "Cancel shift");
  await pressButton("Apply to 1 shift");

  await screen.findByText("1 shift changed");
  expect(await listShifts(cleaner)).toMatchObject([{ status: "canceled" }]);
});

test("lets the owner take a shift that has no candidate", async () => {
  const { owner } = await openCoverScreen(makeSubstituteBusy);
  await pressButton(/I’ll take it myself/);
  await screen.findByText(/^Your choice/);

  await pressButton("Apply to 1 shift");

  await screen.findByText("1 shift changed");
  expect(await listShiftCleanerIds(owner)).toContainEqual([owner.memberId]);
});

test("says that a chosen member is busy", async () => {
  await openCoverScreen(makeSubstituteBusy);

  await pressButton(/Nobody is free/);
  await pressControl("radio", /Petra Novak/);

  expect(
    await screen.findByText("Petra Novak is busy or away at that time."),
  ).toBeOnTheScreen();
});

test("returns to the member after removing the absence from the cover screen", async () => {
  await openCoverScreen();

  await pressButton("Edit absence");
  await pressButton("Remove absence");
  await pressButton("Remove");

  expect(
    await screen.findByRole("button", { name: "Record absence" }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText(/needs cover/)).not.toBeOnTheScreen(),
  );
});

test("hands a leaving member's series to a successor", async () => {
  const scenario = await createScenario();
  await createFourDailySeries(scenario);
  await openTeamList(scenario);
  await pressButton(/^Ana Horvat/);

  await pressButton("Hand over shifts");
  await pressButton("Apply to 20 shifts");

  await screen.findByText("20 shifts changed");
  expect(await listShiftCleanerIds(scenario.owner)).toEqual(
    Array(20).fill([scenario.substitute.memberId]),
  );
});

test("records a vacation from the schedule for a chosen member", async () => {
  const { server, owner } = await createScenario();
  await openApp(server, owner);
  await pressControl("tab", "Schedule");
  await pressButton("More actions");
  await pressButton("Record absence");
  await pressButton(/^Person/);
  await pressControl("radio", /Petra Novak/);
  await pressControl("radio", "Holiday");

  await pressButton("Save absence");

  await screen.findByText("Absence saved. No shift needs cover.");
  expect((await owner.get("/absences")).items).toMatchObject([
    { memberName: "Petra Novak", kind: "vacation" },
  ]);
});

test("opens the proposal from the push about a sick report", async () => {
  const { server, owner, site, cleaner } = await createScenario();
  await createTestShift(owner, site, [cleaner]);
  const device = await openAppWithPush(server, owner);
  await createTestAbsence(cleaner, cleaner);

  await tapLastPush(server, device);

  expect(await screen.findByText("Ana Horvat is away")).toBeOnTheScreen();
});

test("lists a cleaner's sick report in their schedule", async () => {
  const { server, cleaner } = await createScenario();
  await openApp(server, cleaner);

  await pressButton("Report sick");
  await pressControl("radio", "2 days");
  await pressButton("Send sick report");

  expect(await screen.findByText("11–12 Jan")).toBeOnTheScreen();
});

test("starts a further sick report after the days already reported", async () => {
  const { server, cleaner } = await createScenario();
  await createTestAbsence(cleaner, cleaner, { to: "2027-01-12" });
  await openApp(server, cleaner);
  await screen.findByText("11–12 Jan");

  await pressButton("Report sick");
  await pressButton("Send sick report");

  expect(await screen.findByText("13 Jan")).toBeOnTheScreen();
});

test("refers a cleaner to the office for a sick report from last week", async () => {
  const { server, cleaner } = await createScenario();
  await openApp(server, cleaner);
  await pressButton("Report sick");
  await pickDateOrTime(/^From/, "2027-01-04");

  await pressButton("Send sick report");

  expect(await screen.findByText(/For earlier days/)).toBeOnTheScreen();
});

test("says that a sick report was not sent while offline", async () => {
  const { server, cleaner } = await createScenario();
  const device = await openApp(server, cleaner);
  await pressButton("Report sick");
  setAirplaneMode(device, true);

  await pressButton("Send sick report");

  expect(
    await screen.findByText(/No answer from the server/),
  ).toBeOnTheScreen();
});
