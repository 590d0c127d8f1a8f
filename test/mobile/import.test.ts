import { screen, waitFor } from "@testing-library/react-native";
import { readInviteCode } from "../support/emails";
import {
  importFile,
  MEMBER_HEADER,
  SHIFT_HEADER,
  SITE_HEADER,
} from "../support/imports";
import { createTestServer, openApp } from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import { createTestCompany, signInAsManager } from "../support/scenarios";

const SITE_FILE = [
  `${SITE_HEADER},Price`,
  "Vita,vita@example.com,Ward,Unknown street 1,80",
];
const MEMBER_FILE = [MEMBER_HEADER, "Ana Horvat,ana@example.com"];

/** `prepareCompany` may return the user to sign in instead of the owner. */
async function openImport(prepareCompany) {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  const user = (await prepareCompany?.(server, owner)) ?? owner;
  const device = await openApp(server, user);
  await pressButton(/Import/);
  return { server, owner, device };
}

async function chooseFile(device, kindTitle, lines) {
  device.documents.fileToPick.set({
    name: "list.csv",
    bytes: Buffer.from(lines.join("\n"), "latin1"),
  });
  await pressButton(kindTitle);
  await pressButton("Choose file");
}

test("previews a file, imports it and lists the site that needs a pin", async () => {
  const { device } = await openImport();
  await chooseFile(device, /Sites and clients/, SITE_FILE);

  await pressButton("Import 1 row");
  await pressButton(/1 site needs a pin/);

  expect(await screen.findByRole("button", { name: /Ward/ })).toBeOnTheScreen();
});

test("shows an error with its row and column, and offers no import", async () => {
  const { device } = await openImport();

  await chooseFile(device, /Team members/, [...MEMBER_FILE, "Ivan,ivan@"]);

  expect(await screen.findByText("Row 3 · Email")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Import \d/ }),
  ).not.toBeOnTheScreen();
});

test("lets the user map a header that is not recognized", async () => {
  const { device } = await openImport();
  await chooseFile(device, /Team members/, [
    "Who,Email",
    "Ana Horvat,ana@example.com",
  ]);

  await pressButton(/^Name/);
  await pressControl("radio", /Who/);
  await pressButton("Show preview");

  expect(
    await screen.findByRole("button", { name: "Import 1 row" }),
  ).toBeOnTheScreen();
});

test("asks how to read an ambiguous date, and imports it that way", async () => {
  const { owner, device } = await openImport(async (_server, owner) => {
    await importFile(owner, "sites", SITE_FILE);
  });
  await chooseFile(device, /Weekly shifts/, [
    SHIFT_HEADER,
    "Ward,,Mon,6,8,01/02/2027,01/02/2027",
  ]);

  await pressButton(/Day first/);
  await pressButton("Import 1 row");

  await screen.findByText("1 row imported");
  expect(
    (await owner.get("/shifts?from=2027-02-01&to=2027-02-01")).items,
  ).toHaveLength(1);
});

test("sends the invites when the user chooses to", async () => {
  const { server } = await openImport(async (_server, owner) => {
    await importFile(owner, "members", MEMBER_FILE);
  });

  await pressButton(/Send 1 invite/);
  await pressButton("Send now");

  await screen.findByText("1 invite sent");
  expect(await readInviteCode(server, "ana@example.com")).toBeDefined();
});

test("leaves the prices out for a manager without finance access", async () => {
  const { owner, device } = await openImport(signInAsManager);
  await chooseFile(device, /Sites and clients/, SITE_FILE);

  await pressButton("Show preview");
  await pressButton("Import 1 row");

  await screen.findByText("1 row imported");
  expect((await owner.get("/sites")).items).toMatchObject([
    { pricePerVisit: null },
  ]);
});

test("says how to save a file that is not UTF-8", async () => {
  const { device } = await openImport();

  await chooseFile(device, /Team members/, [
    MEMBER_HEADER,
    "Jürgen,j@example.com",
  ]);

  expect(await screen.findByText(/XLSX or CSV UTF-8/)).toBeOnTheScreen();
});

test("shares the template", async () => {
  const { device } = await openImport();
  await pressButton(/Team members/);

  await pressButton(/Share the template/);

  await waitFor(() =>
    expect(device.documents.sharedFile.get()?.name).toBe(
      "Tidyshift-Team-members.xlsx",
    ),
  );
});
