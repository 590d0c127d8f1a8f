/** Leaves `site` like an imported one whose address was not found. The API cannot remove a pin. */
export async function removeSitePin(server, site) {
  await server.database
    .updateTable("site")
    .set({ lat: null, lng: null })
    .where("id", "=", site.id)
    .execute();
}
