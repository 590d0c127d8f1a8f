import type { AddressSuggestion } from "@tidyshift/domain/schemas/geocoding";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { DEMO_CLIENTS, type DemoClient } from "./demo-people";

export interface DemoSite {
  name: string;
  client: DemoClient;
  address: AddressSuggestion;
  pricePerVisit: string;
  instructions: string;
  accessNotes: string;
  checklist: string[];
  /** File names in dev/fakes/assets, without the extension. */
  photoNames: string[];
  finishPhotoNames?: string[];
}

export const DEMO_SITES = {
  iskra: {
    name: "Iskra School",
    client: DEMO_CLIENTS.iskra,
    address: DEMO_ADDRESSES.iskra,
    pricePerVisit: "75.00",
    instructions:
      "Start upstairs, where lessons end first. Leave the boards as they are.",
    accessNotes: "The caretaker opens the yard gate. Ring twice.",
    checklist: ["Classrooms", "Corridors and stairs", "Washrooms"],
    photoNames: ["site-school"],
  },
  kula: {
    name: "Kula Lofts",
    client: DEMO_CLIENTS.kula,
    address: DEMO_ADDRESSES.kula,
    pricePerVisit: "70.00",
    instructions: "Work from the top floor down. Put out the wet floor signs.",
    accessNotes: "Key box left of the entrance, code 2580.",
    checklist: ["Stairwell", "Lift", "Entrance and letterboxes"],
    photoNames: ["site-lofts"],
  },
  lipa: {
    name: "Lipa Hotel",
    client: DEMO_CLIENTS.lipa,
    address: DEMO_ADDRESSES.lipa,
    pricePerVisit: "100.00",
    instructions:
      "Do the breakfast room first. Don’t vacuum near the guest rooms.",
    accessNotes: "Collect the staff card at reception.",
    checklist: ["Breakfast room", "Lobby", "Guest washrooms", "Corridors"],
    photoNames: ["site-hotel", "room-washroom"],
  },
  lumen: {
    name: "Lumen Offices",
    client: DEMO_CLIENTS.lumen,
    address: DEMO_ADDRESSES.lumen,
    pricePerVisit: "140.00",
    instructions: "Start with the kitchen. Don’t move papers on the desks.",
    accessNotes:
      "Side door by the garage, code 4719. Supplies are in room 3.04.",
    checklist: [
      "Kitchen and dishwasher",
      "Meeting rooms",
      "Washrooms",
      "Desks and bins",
      "Vacuum and mop floors",
    ],
    photoNames: ["site-offices", "room-kitchen", "room-supplies"],
    finishPhotoNames: ["room-office", "room-kitchen", "room-washroom"],
  },
  orbit: {
    name: "Orbit Gym",
    client: DEMO_CLIENTS.orbit,
    address: DEMO_ADDRESSES.orbit,
    pricePerVisit: "90.00",
    instructions:
      "Disinfect every handle and bench. Use only water on the screens.",
    accessNotes: "Staff entrance in the courtyard, code 8136.",
    checklist: ["Machines and mats", "Changing rooms", "Showers", "Mirrors"],
    photoNames: ["site-gym"],
  },
  sava: {
    name: "Sava Depot",
    client: DEMO_CLIENTS.lumen,
    address: DEMO_ADDRESSES.sava,
    pricePerVisit: "50.00",
    instructions: "Wear a safety vest, and stay out of the loading bay.",
    accessNotes: "Sign in at the gatehouse.",
    checklist: ["Dispatch office", "Break room", "Washrooms"],
    photoNames: ["site-depot", "room-supplies"],
    finishPhotoNames: ["room-kitchen", "room-office", "room-supplies"],
  },
  vita: {
    name: "Vita Clinic",
    client: DEMO_CLIENTS.vita,
    address: DEMO_ADDRESSES.vita,
    pricePerVisit: "60.00",
    instructions:
      "Use a fresh cloth in each treatment room. Don’t empty the yellow bins.",
    accessNotes: "Key 12 from our office. The alarm code is 3057.",
    checklist: ["Waiting room", "Treatment rooms", "Washrooms"],
    photoNames: ["site-clinic"],
  },
} satisfies Record<string, DemoSite>;
