import { test } from "../support/browser/browser-test";
import { buildCompanyFiles, SHIFT_HEADER } from "../support/imports";
import { createTestCompany } from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

test("import into an empty company", async ({ server, page, phone, t }) => {
  test.slow();

  async function chooseFile(buttonName, lines) {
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

  async function saveFile(kind, buttonName) {
    const saveLabel = t("import.save", { count: files[kind].length - 1 });
    await chooseFile(buttonName, files[kind]);
    await phone.waitForText(saveLabel);
    await phone.capture(`import-preview-${kind}`);
    await phone.press(saveLabel);
    await phone.waitForText(t("import.title"));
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
  await chooseFile(t("import.chooseFile"), [
    "Who;Email;Mobile",
    "Ana Horvat;ana@example.com;030 901820",
  ]);
  await phone.waitForText(t("import.mappingTitle"));
  await phone.capture("import-mapping");
  await saveFile("members", t("import.chooseAnotherFile"));

  await phone.press(t("import.kinds.shifts.title"));
  await chooseFile(t("import.chooseFile"), [SHIFT_HEADER]);
  await phone.waitForText(t("import.fileErrors.no_rows"));
  await phone.capture("import-file-error");
  await chooseFile(t("import.chooseAnotherFile"), [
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
