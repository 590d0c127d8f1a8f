import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import type { CreateClientInput } from "@tidyshift/domain/schemas/clients";
import type { CreateMemberInput } from "@tidyshift/domain/schemas/members";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";

export type DemoMember = Omit<CreateMemberInput, "id">;
export type DemoClient = Omit<CreateClientInput, "id">;

export const DEMO_MEMBERS = {
  davor: {
    ...DEMO_USERS.manager,
    role: "manager",
    phone: "+385 91 555 0142",
    hourlyCost: "16.00",
  },
  ana: {
    ...DEMO_USERS.cleaner,
    role: "cleaner",
    phone: "+385 91 555 0143",
    hourlyCost: "12.00",
    weeklyLimitSeconds: 30 * HOUR_SECONDS,
  },
  ivan: {
    name: "Ivan Babić",
    email: "ivan@blistavo.example",
    role: "cleaner",
    phone: "+385 91 555 0144",
    hourlyCost: "11.50",
    weeklyLimitSeconds: 20 * HOUR_SECONDS,
  },
  luka: {
    name: "Luka Marić",
    email: "luka@blistavo.example",
    role: "cleaner",
    phone: "+385 91 555 0145",
    hourlyCost: "12.50",
    weeklyLimitSeconds: 40 * HOUR_SECONDS,
  },
  petra: {
    name: "Petra Novak",
    email: "petra@blistavo.example",
    role: "cleaner",
    phone: "+385 91 555 0146",
    hourlyCost: "13.00",
    weeklyLimitSeconds: 40 * HOUR_SECONDS,
  },
  sunita: {
    name: "Sunita Rai",
    email: "sunita@blistavo.example",
    role: "cleaner",
    phone: "+385 91 555 0147",
    hourlyCost: "12.00",
    weeklyLimitSeconds: 40 * HOUR_SECONDS,
  },
} satisfies Record<string, DemoMember>;

export const DEMO_CLIENTS = {
  iskra: {
    name: "Škola Iskra",
    contactEmail: "office@iskra.example",
    portalEnabled: false,
  },
  kula: {
    name: "Kula Nekretnine d.o.o.",
    contactEmail: "office@kula.example",
    portalEnabled: false,
  },
  lipa: {
    name: "Lipa Hoteli d.d.",
    contactEmail: "reception@lipa.example",
    portalEnabled: true,
  },
  lumen: {
    name: DEMO_USERS.client.name,
    contactEmail: DEMO_USERS.client.email,
    contactPhone: "+385 1 555 0152",
    portalEnabled: true,
  },
  orbit: {
    name: "Orbit Fitness d.o.o.",
    contactEmail: "desk@orbit.example",
    portalEnabled: false,
  },
  vita: {
    name: "Poliklinika Vita",
    contactEmail: "office@vita.example",
    portalEnabled: true,
  },
} satisfies Record<string, DemoClient>;
