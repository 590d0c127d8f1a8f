import { z } from "zod";

const MIN_AUTH_SECRET_LENGTH = 32;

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
  if (result.success && hasOnePhotoStore) {
    return result.data as Config;
  }

  const lines = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} ${message}` : `${name} is required`;
  });
  if (!hasOnePhotoStore) {
    lines.push("PHOTO_DIRECTORY or S3_BUCKET is required, but not both");
  }
  throw new ConfigError(lines.join("\n"));
}
