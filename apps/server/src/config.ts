import { z } from "zod";

const MIN_AUTH_SECRET_LENGTH = 32;

export const DEFAULT_APPLICATION_ID = "app.tidyshift.mobile";

const STRIPE_SETTING_NAMES = [
  "STRIPE_SECRET_KEY",
  "STRIPE_WEBHOOK_SECRET",
  "STRIPE_PRICE_ID",
];

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: "must be an http:// or https:// URL",
});

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  AUTH_SECRET: z
    .string()
    .min(
      MIN_AUTH_SECRET_LENGTH,
      `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`,
    ),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z
    .string()
    .regex(
      /^[^\r\n]*[^\s<@]@[^\s>@]+>?$/,
      "must be an email address, with or without a name",
    ),
  PHOTO_DIRECTORY: z.string().optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be a bucket name")
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ENDPOINT: httpUrlSchema.optional(),
  EXPO_PUSH_URL: httpUrlSchema.default("https://exp.host"),
  EXPO_ACCESS_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must contain no spaces or line breaks")
    .optional(),
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_\S+$/, "must start with sk_ or rk_")
    .optional(),
  STRIPE_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_\S+$/, "must start with whsec_")
    .optional(),
  STRIPE_PRICE_ID: z
    .string()
    .regex(/^price_\S+$/, "must start with price_")
    .optional(),
  STRIPE_API_URL: httpUrlSchema.default("https://api.stripe.com"),
  APPLICATION_ID: z
    .string()
    .regex(
      /^[a-z]\w*(\.[a-z]\w*)+$/i,
      "must be an identifier such as com.example.app",
    )
    .default(DEFAULT_APPLICATION_ID),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must be 10 capital letters or digits")
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(
      z.array(
        z
          .string()
          .trim()
          .toUpperCase()
          .regex(
            /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
            "must be comma-separated SHA-256 fingerprints, each of 32 colon-separated hex bytes",
          ),
      ),
    )
    .optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number("must be a port number")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ["error", "warn", "info", "debug"],
      "must be error, warn, info or debug",
    )
    .default("info"),
});

export type Config = z.infer<typeof environmentSchema> &
  (
    | { PHOTO_DIRECTORY: string; S3_BUCKET: undefined }
    | { PHOTO_DIRECTORY: undefined; S3_BUCKET: string }
  );

/** Its message has one line per invalid setting. It never contains a setting's value, which may be a secret. */
export class ConfigError extends Error {}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = environmentSchema.safeParse(settings);
  const hasOnePhotoStore =
    Boolean(settings.PHOTO_DIRECTORY) !== Boolean(settings.S3_BUCKET);

  const lines = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} ${message}` : `${name} is required`;
  });
  if (!hasOnePhotoStore) {
    lines.push("PHOTO_DIRECTORY or S3_BUCKET is required, but not both");
  }
  if (STRIPE_SETTING_NAMES.some((name) => name in settings)) {
    const missingNames = STRIPE_SETTING_NAMES.filter(
      (name) => !(name in settings),
    );
    lines.push(
      ...missingNames.map(
        (name) => `${name} is required with the other Stripe settings`,
      ),
    );
  }
  if (lines.length > 0) {
    throw new ConfigError(lines.join("\n"));
  }
  return result.data as Config;
}
