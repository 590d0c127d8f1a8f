import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/mobile/interactions";
import {
  openSiteForm,
  openSiteList,
  saveSite,
} from "../support/mobile/site-form";
import { uploadTestPhoto } from "../support/photos";
import { createTestSite } from "../support/scenarios";

describe("photos", () => {
  test("takes up to five photos and uploads them on saving", async () => {
    const { owner } = await openSiteForm();
    await pressButton("Instructions");

    for (const photoCount of [1, 2, 3, 4, 5]) {
      await pressButton("Add photos");
      await screen.findByText(`${photoCount} / 5`);
    }

    expect(screen.queryByText("Add photos")).not.toBeOnTheScreen();
    await pressButton("Done");
    expect((await saveSite(owner)).photoIds).toHaveLength(5);
  });

  test("removes the only photo", async () => {
    const { owner } = await openSiteList(async ({ owner, client }) =>
      createTestSite(owner, client, {
        photoIds: [await uploadTestPhoto(owner)],
      }),
    );
    await pressButton(/Lumen Offices/);
    await pressButton("Instructions");

    await pressButton("Remove photo 1");
    await pressButton("Done");

    expect((await saveSite(owner)).photoIds).toEqual([]);
  });

  test("keeps the typed instructions when library access is denied", async () => {
    const { device } = await openSiteForm();
    device.photoLibrary.access.set("denied");
    await pressButton("Instructions");
    await fillField("Instructions", "Mop the kitchen");

    await pressButton("Add photos");

    await screen.findByText("No access to your photos");
    expect(screen.getByLabelText("Instructions")).toHaveDisplayValue(
      "Mop the kitchen",
    );
  });
});

describe("checklist", () => {
  test("saves added, edited, removed and reordered tasks, without blank ones", async () => {
    const { owner } = await openSiteForm({
      checklist: ["Floors", "Bins", "Desks"],
    });
    await pressButton("Checklist");

    await pressButton("Remove task 2");
    await fillField("Task 1", "Mop floors");
    await pressButton("Add task");
    await fillField("Task 3", "Windows");
    await pressButton("Add task");
    await pressButton("Reorder");
    await pressButton("Move task 3 up");
    await pressButton("Done");

    expect((await saveSite(owner)).checklist).toEqual([
      "Mop floors",
      "Windows",
      "Desks",
    ]);
  });

  test("refuses a task that is listed twice", async () => {
    await openSiteForm({ checklist: ["Floors", "Bins"] });
    await pressButton("Checklist");

    await fillField("Task 2", "Floors ");
    await pressButton("Done");

    expect(
      await screen.findByText("Something is listed twice."),
    ).toBeOnTheScreen();
  });
});
