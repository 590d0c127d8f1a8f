import { createAddressGeocoder } from "./adapters/address-geocoder";
import { createDirectoryPhotoStore } from "./adapters/directory-photo-store";
import { createExpoPushSender } from "./adapters/expo-push-sender";
import { createSmtpMailer } from "./adapters/smtp-mailer";
import { systemClock } from "./adapters/system-clock";
import { createApp } from "./app";
import { ConfigError, loadConfig, type Config } from "./config";
import type { Database } from "./db/database";
import { openDatabase } from "./db/open-database";
import type { Dependencies } from "./dependencies";
import { createLogger } from "./logger";
import { deriveAuthKeys } from "./modules/auth/auth-keys";
import type { Billing } from "./ports/billing";
import type { PhotoStore } from "./ports/photo-store";
import { startServer } from "./serve";

// The S3 and Stripe SDKs take memory, so each is loaded only if it is configured.
async function createPhotoStore(config: Config): Promise<PhotoStore> {
  if (config.S3_BUCKET === undefined) {
    return createDirectoryPhotoStore(config.PHOTO_DIRECTORY);
  }
  const { createS3PhotoStore } = await import("./adapters/s3-photo-store");
  return createS3PhotoStore({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
  });
}

async function createBilling(
  config: Config,
  database: Database,
): Promise<Billing | null> {
  const {
    STRIPE_SECRET_KEY: secretKey,
    STRIPE_WEBHOOK_SECRET: webhookSecret,
    STRIPE_PRICE_ID: priceId,
  } = config;
  if (!secretKey || !webhookSecret || !priceId) {
    return null;
  }
  const { createStripeBilling } =
    await import("./adapters/stripe/stripe-billing");
  return createStripeBilling({
    database,
    clock: systemClock,
    apiUrl: config.STRIPE_API_URL,
    secretKey,
    webhookSecret,
    priceId,
  });
}

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await openDatabase(config.DATABASE_URL, logger);
  const dependencies: Dependencies = {
    database,
    logger,
    authKeys: await deriveAuthKeys(config.AUTH_SECRET),
    publicUrl: config.PUBLIC_URL.replace(/\/+$/, ""),
    appLinks: {
      applicationId: config.APPLICATION_ID,
      appleTeamId: config.APPLE_TEAM_ID,
      androidFingerprints: config.ANDROID_CERT_FINGERPRINTS,
    },
    clock: systemClock,
    mailer: createSmtpMailer({
      smtpUrl: config.SMTP_URL,
      from: config.MAIL_FROM,
    }),
    pushSender: createExpoPushSender({
      baseUrl: config.EXPO_PUSH_URL,
      accessToken: config.EXPO_ACCESS_TOKEN,
    }),
    geocoder: createAddressGeocoder(database),
    photoStore: await createPhotoStore(config),
    billing: await createBilling(config, database),
  };

  const app = await createApp(dependencies, {
    trustedProxies: config.TRUSTED_PROXIES,
  });
  await startServer(app, dependencies, {
    host: config.HOST,
    port: config.PORT,
  });
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
