import type { Logger } from "pino";
import type { Database } from "./db/database";
import type { AuthKeys } from "./modules/auth/auth-keys";
import type { Clock } from "./ports/clock";
import type { Geocoder } from "./ports/geocoder";
import type { Mailer } from "./ports/mailer";
import type { PhotoStore } from "./ports/photo-store";
import type { PushSender } from "./ports/push-sender";

/** Everything that an entry point hands to the HTTP app and the scheduled jobs. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  authKeys: AuthKeys;
  /** The server's external address, without a trailing slash. */
  publicUrl: string;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  geocoder: Geocoder;
  photoStore: PhotoStore;
}
