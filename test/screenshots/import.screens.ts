import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { stallRequests } from "../support/browser/stalled-requests";
import {
  buildCompanyFiles,
  SHIFT_HEADER,
  SITE_HEADER,
} from "../support/imports";
import { createStaffedCompany, createTestCompany } from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

async function chooseFile({ page, phone }, buttonName, lines) {
  const fileChooser = page.waitForEvent("filechooser");
  await phone.press(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: "Blistavo 2027.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  });
}

test("import into an empty company", async ({ server, page, phone, t }) => {
  test.slow();

  async function saveFile(kind, buttonName) {
    const rowCount = files[kind].length - 1;
    const saveLabel = t("import.save", { count: rowCount });
    await chooseFile({ page, phone }, buttonName, files[kind]);
    await phone.waitForText(saveLabel);
    await phone.capture(`import-preview-${kind}`);
    await phone.press(saveLabel);
    const toast = page.getByText(t("import.saved", { count: rowCount }));
    await toast.waitFor();
    await toast.waitFor({ state: "hidden" });
  }

  const files = buildCompanyFiles();
  server.clock.setTime(toBerlinInstant("05:00", "2027-01-18"));
  const { owner } = await createTestCompany(server);
  await phone.open(owner);
  await phone.press(t("settings.import"));
  await phone.waitForText(t("import.title"));
  await phone.capture("import");

  await phone.press(t("import.kinds.sites.title"));
  await phone.waitForText(t("import.shareTemplate"));
  await phone.capture("import-guide");
  await saveFile("sites", t("import.chooseFile"));

  await phone.press(t("import.kinds.members.title"));
  await chooseFile({ page, phone }, t("import.chooseFile"), [
    "Who;Email;Mobile",
    "Ana Horvat;ana@example.com;030 901820",
  ]);
  await phone.waitForText(t("import.mappingTitle"));
  await phone.capture("import-mapping");
  await saveFile("members", t("import.chooseAnotherFile"));

  await phone.press(t("import.kinds.shifts.title"));
  await chooseFile({ page, phone }, t("import.chooseFile"), [SHIFT_HEADER]);
  await phone.waitForText(t("import.fileErrors.no_rows"));
  await phone.capture("import-file-error");
  await chooseFile({ page, phone }, t("import.chooseAnotherFile"), [
    `${SHIFT_HEADER},Notes`,
    "Hotel Lipa,Cleaner 1,Mon,early,8,01/02/2027,31/12/2027,Lobby",
    "Site 1,Zoe,Tue,6,8,,12/31/2027",
  ]);
  await phone.waitForText(t("import.dateOrderTitle"));
  await phone.capture("import-errors");
  await saveFile("shifts", t("import.chooseAnotherFile"));
  await phone.capture("import-finished");

  await phone.press(t("import.missingPinsHint"));
  await phone.waitForText("Site 0");
  await phone.capture("import-sites-without-pin");
  await phone.press(t("common.back"));

  await phone.press(t("import.sendInvites", { count: 45 }));
  await phone.waitForText(t("import.sendNow"));
  await phone.capture("import-invites");
  await phone.press(t("import.sendNow"));
  await phone.press(t("import.openSchedule"));
  await phone.waitForText("Cleaner 0");
  await phone.capture("import-schedule");
});

test("import that changes sites", async ({ server, page, phone, t }) => {
  const { owner, client, site } = await createStaffedCompany(server);
  await phone.open(owner);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "import",
      url: "**/imports/status",
      openScreen: () => phone.press(t("settings.import")),
    },
  );
  await page.unrouteAll();
  await phone.setDeviceValue("isOnline", true);

  await phone.press(t("import.kinds.sites.title"));
  const abortRequests = await stallRequests(page, /\/imports\/sites\?/);
  await chooseFile({ page, phone }, t("import.chooseFile"), [
    `${SITE_HEADER},Price per visit,Floor`,
    `${client.name},${client.contactEmail},${site.name},Lipova 3,90,2`,
    `${client.name},${client.contactEmail},Lipa Hotel,"Ilica 128, Zagreb",100,1`,
  ]);
  await page.getByRole("progressbar").waitFor();
  await phone.capture("import-checking", { isLoading: true });

  abortRequests();
  await phone.waitForText(t("common.retry"));
  await phone.capture("import-check-failed");

  await page.unrouteAll();
  await phone.press(t("common.retry"));
  await phone.waitForText(t("import.keepsPreviousPin"));
  await phone.capture("import-preview-changes");

  await phone.press(t("import.columns"));
  await phone.press(t("import.fields.accessNotes"));
  await phone.waitForText(t("import.noColumn"));
  await phone.capture("import-column-picker");
});
