export function listActivityEventRows(server, action) {
  return server.database
    .selectFrom("activityEvent")
    .selectAll()
    .where("action", "=", action)
    .orderBy("id")
    .execute();
}
