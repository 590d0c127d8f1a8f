import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { uploadDrawing } from "../drawings";
import {
  createTestClient,
  createTestCompany,
  createTestShift,
  createTestSite,
} from "../scenarios";
import { removeSitePin } from "../site-pins";

const LISTED_SITES = [
  ["Iskra School", DEMO_ADDRESSES.iskra, "75.00", "site-school"],
  ["Kula Lofts", DEMO_ADDRESSES.kula, "70.00", "site-lofts"],
  ["Lipa Hotel", DEMO_ADDRESSES.lipa, "100.00", "site-hotel"],
  ["Sava Depot", DEMO_ADDRESSES.sava, "52.50", "site-depot"],
];

function uploadDrawings(owner, names) {
  return Promise.all(names.map((name) => uploadDrawing(owner, name)));
}

/** Returns the owner of a company with six sites, of which Orbit Gym has no pin. */
export async function createListedSites(server) {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner, {
    contactEmail: "office@lumen.example",
    contactPhone: "+38515550188",
  });
  for (const [
    name,
    { label, lat, lng },
    pricePerVisit,
    drawing,
  ] of LISTED_SITES) {
    await createTestSite(owner, client, {
      name,
      address: label,
      lat,
      lng,
      pricePerVisit,
      photoIds: await uploadDrawings(owner, [drawing]),
    });
  }
  const site = await createTestSite(owner, client, {
    instructions:
      "Start with the kitchen. Leave papers on the desks as they are.",
    photoIds: await uploadDrawings(owner, [
      "site-offices",
      "room-kitchen",
      "room-supplies",
    ]),
    accessNotes: "Side door, 4719",
    checklist: ["Empty the bins", "Vacuum the offices", "Mop the kitchen"],
    pricePerVisit: "130.00",
  });
  await owner.patch(`/sites/${site.id}`, {
    pricePerVisit: "140.00",
    priceEffectiveFrom: "2027-01-01",
  });
  await createTestShift(owner, site, [owner]);
  await removeSitePin(
    server,
    await createTestSite(owner, client, {
      name: "Orbit Gym",
      address: DEMO_ADDRESSES.orbit.label,
    }),
  );
  return owner;
}
