import type { FakeBilling } from "@tidyshift/fakes/server/fake-billing";
import {
  createFakePorts,
  type FakePorts,
} from "@tidyshift/fakes/server/fake-ports";
import { systemClock } from "@tidyshift/server/adapters/system-clock";
import { DEFAULT_APPLICATION_ID } from "@tidyshift/server/config";
import { createDatabase } from "@tidyshift/server/db/database";
import type { Dependencies } from "@tidyshift/server/dependencies";
import { createLogger } from "@tidyshift/server/logger";
import { deriveAuthKeys } from "@tidyshift/server/modules/auth/auth-keys";

// Constant, so that a sign-in survives a restart of the dev server.
const DEV_AUTH_SECRET = "tidyshift-development-auth-secret";

export type DevDependencies = Dependencies &
  FakePorts & { billing: FakeBilling | null };

/**
 * A real PostgreSQL database, and a fake for every other outside service. Photos stay in memory unless
 * `photoStore` is given, and every company is active unless `billing` is given.
 */
export async function createDevDependencies(
  databaseUrl: string,
  {
    logger = createLogger("error"),
    clock = systemClock,
    publicUrl = "http://localhost",
    photoStore,
    billing = null,
  }: Partial<
    Pick<
      DevDependencies,
      "logger" | "clock" | "publicUrl" | "photoStore" | "billing"
    >
  > = {},
): Promise<DevDependencies> {
  const fakePorts = createFakePorts();
  return {
    database: createDatabase(databaseUrl, logger),
    logger,
    authKeys: await deriveAuthKeys(DEV_AUTH_SECRET),
    publicUrl,
    appLinks: { applicationId: DEFAULT_APPLICATION_ID },
    clock,
    billing,
    ...fakePorts,
    photoStore: photoStore ?? fakePorts.photoStore,
  };
}
