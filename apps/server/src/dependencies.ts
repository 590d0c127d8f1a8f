import type { Logger } from "pino";
import type { Database } from "./db/database";
import type { AuthKeys } from "./modules/auth/auth-keys";
import type { Billing } from "./ports/billing";
import type { Clock } from "./ports/clock";
import type { Geocoder } from "./ports/geocoder";
import type { Mailer } from "./ports/mailer";
import type { PhotoStore } from "./ports/photo-store";
import type { PushSender } from "./ports/push-sender";

/** The app builds that may open this server's invite links. A platform without its value gets no app-link file. */
interface AppLinks {
  applicationId: string;
  appleTeamId?: string;
  androidFingerprints?: string[];
}

/** Everything that an entry point hands to the HTTP app and the scheduled jobs. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  authKeys: AuthKeys;
  /** The server's external address, without a trailing slash. */
  publicUrl: string;
  appLinks: AppLinks;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  geocoder: Geocoder;
  photoStore: PhotoStore;
  /** Null on a server that charges nothing. */
  billing: Billing | null;
}
