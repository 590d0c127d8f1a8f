import { createTestShift } from "../scenarios";
import { buildTimes, createFebruarySeries } from "../schedule";
import { toBerlinInstant } from "../times";
import { createTestServer, openApp } from "./app";
import { pressButton, pressControl } from "./interactions";

/** Opens the overview of Ana's 06:00 shift from the week view. */
export async function openShift(server, owner, day = "Mon 11 Jan") {
  const device = await openApp(server, owner);
  await pressControl("tab", "Schedule");
  await pressButton(new RegExp(`^Lumen Offices, Ana Horvat, ${day}, 06:00`));
  return device;
}

/** Opens Monday 15 February of a series on Mondays and Wednesdays. */
export async function openSeriesShift(arrange) {
  const server = await createTestServer();
  const scenario = await createFebruarySeries(server);
  await arrange?.(scenario);
  server.clock.setTime(toBerlinInstant("05:00", "2027-02-15"));
  const device = await openShift(server, scenario.owner, "Mon 15 Feb");
  return { ...scenario, device };
}

/** Like `openSeriesShift`. The cleaner has another shift from 09:00 to 10:00 on Monday 22 February. */
export function openSeriesShiftBeforeConflict() {
  return openSeriesShift(({ owner, site, cleaner }) =>
    createTestShift(
      owner,
      site,
      [cleaner],
      buildTimes("09:00", "10:00", "2027-02-22"),
    ),
  );
}
