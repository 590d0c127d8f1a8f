import { test } from "../support/browser/browser-test";
import { captureLoadStates } from "../support/browser/load-states";
import { openMoreMenuItem } from "../support/browser/more-menu";
import { createReportScenario } from "../support/browser/report-scenarios";
import { createRatedCompany, recordVisit } from "../support/reports";
import {
  createTestClient,
  createTestCompany,
  signInAsManager,
} from "../support/scenarios";

test("statement", async ({ server, phone, t }) => {
  test.slow();
  const { owner } = await createReportScenario(server);
  await createTestClient(owner, {
    name: "Vita d.o.o.",
    contactEmail: "office@vita.example",
  });
  await openMoreMenuItem({ phone, t }, owner, "statements");
  await phone.waitForText("Vita d.o.o.");
  await phone.capture("statements");

  await phone.press("Lumen d.o.o.");
  await phone.press("Bura Studio");
  await phone.capture("statement");

  await phone.press(t("period.next"));
  await phone.waitForText(t("statements.emptyTitle"));
  await phone.capture("statement-empty");
});

test("statement without finance access", async ({ server, phone, t }) => {
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario);
  const manager = await signInAsManager(server, scenario.owner);
  await openMoreMenuItem({ phone, t }, manager, "statements");
  await phone.press("Lumen d.o.o.");
  await phone.waitForText(t("statements.timeOnSite"));
  await phone.capture("statement-no-finance");
});

test("statements without a client", async ({ server, phone, t }) => {
  const { owner } = await createTestCompany(server);
  await openMoreMenuItem({ phone, t }, owner, "statements");
  await phone.waitForText(t("clients.emptyTitle"));
  await phone.capture("statements-empty");
});

test("statement without a response", async ({ server, page, phone, t }) => {
  const { owner } = await createRatedCompany(server);
  await captureLoadStates(
    { page, phone, t },
    {
      name: "statement",
      url: /statement\?/,
      openScreen: async () => {
        await openMoreMenuItem({ phone, t }, owner, "statements");
        await phone.press("Lumen d.o.o.");
      },
    },
  );
});
