import { z } from "zod";

const MIN_AUTH_SECRET_LENGTH = 32;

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
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: "must be an http:// or https:// URL",
  }),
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

export type Config = z.infer<typeof environmentSchema>;

/** Its message has one line per invalid setting. It never contains a setting's value, which may be a secret. */
export class ConfigError extends Error {}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = environmentSchema.safeParse(settings);
  if (result.success) {
    return result.data;
  }

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} ${message}` : `${name} is required`;
  });
  throw new ConfigError(lines.join("\n"));
}
