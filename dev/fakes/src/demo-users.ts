/** The fictional people of the demo company that the dev panel signs in as. */
export const DEMO_USERS = {
  owner: { name: "Marta Kovač", email: "marta@blistavo.example" },
  manager: { name: "Davor Jurić", email: "davor@blistavo.example" },
  cleaner: { name: "Ana Horvat", email: "ana@blistavo.example" },
  client: { name: "Lumen d.o.o.", email: "office@lumen.example" },
};
