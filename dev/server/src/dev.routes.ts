import { DEFAULT_LANGUAGE } from "@tidyshift/domain/languages";
import { requestCodeSchema } from "@tidyshift/domain/schemas/auth";
import type { Router } from "@tidyshift/server/http/routing";
import { findOrCreateUser } from "@tidyshift/server/modules/account/account.repository";
import { startSession } from "@tidyshift/server/modules/auth/sessions.service";
import { registerDevBillingRoutes } from "./dev-billing.routes";
import type { DevDependencies } from "./dev-dependencies";
import { DEV_ROUTE_SCHEMA } from "./dev-route-schema";

const LISTED_ITEM_COUNT = 30;

function listLatestItems<Item>(items: Item[]): (Item & { index: number })[] {
  return items
    .map((item, index) => ({ ...item, index }))
    .slice(-LISTED_ITEM_COUNT)
    .reverse();
}

/** The routes behind the dev panel. */
export function registerDevRoutes(
  router: Router,
  dependencies: DevDependencies,
): void {
  const { database, authKeys, clock, mailer, pushSender } = dependencies;
  registerDevBillingRoutes(router, dependencies);

  router.get("/dev/emails", { schema: DEV_ROUTE_SCHEMA }, () =>
    listLatestItems(mailer.sentEmails),
  );

  router.get("/dev/pushes", { schema: DEV_ROUTE_SCHEMA }, () =>
    listLatestItems(pushSender.sentMessages),
  );

  router.get("/dev/sites", { schema: DEV_ROUTE_SCHEMA }, () =>
    database
      .selectFrom("site")
      .select(["id", "name", "lat", "lng"])
      .where("lat", "is not", null)
      .orderBy("createdAt", "desc")
      .limit(LISTED_ITEM_COUNT)
      .execute(),
  );

  router.post(
    "/dev/sessions",
    { schema: { ...DEV_ROUTE_SCHEMA, body: requestCodeSchema } },
    (request) =>
      database.transaction().execute(async (transaction) => {
        const now = clock.now();
        const user = await findOrCreateUser(transaction, {
          email: request.body.email,
          language: DEFAULT_LANGUAGE,
          createdAt: now,
        });
        return startSession(transaction, authKeys, user.id, now);
      }),
  );
}
