import { loadConfig } from "@tidyshift/server/config";
import { expect, test } from "vitest";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://tidyshift:password@db.example.com/tidyshift",
  AUTH_SECRET: "s".repeat(32),
  PUBLIC_URL: "https://app.example.com",
  SMTP_URL: "smtps://user:password@mail.example.com",
  MAIL_FROM: "Tidyshift <no-reply@example.com>",
  PHOTO_DIRECTORY: "/var/lib/tidyshift/photos",
};

test("listens on 127.0.0.1:3000 by default", () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
  });
});

test.for([
  "DATABASE_URL",
  "AUTH_SECRET",
  "PUBLIC_URL",
  "SMTP_URL",
  "MAIL_FROM",
])("names %s when it is missing", (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: "" })).toThrow(
    `${name} is required`,
  );
});

test.for([
  ["DATABASE_URL", "mysql://db"],
  ["AUTH_SECRET", "short"],
  ["PUBLIC_URL", "app.example.com"],
  ["SMTP_URL", "https://mail.example.com"],
  ["MAIL_FROM", "Tidyshift"],
  ["PORT", "http"],
  ["STRIPE_SECRET_KEY", "pk_test_publishable"],
  ["STRIPE_PRICE_ID", "prod_plan"],
  ["APPLE_TEAM_ID", "team"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
  ["S3_BUCKET", "s3://photos"],
  ["S3_ENDPOINT", "storage.example.com"],
])("names %s when it is %j", ([name, value]) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name} must`,
  );
});

test.for([
  ["neither is set", { PHOTO_DIRECTORY: "" }],
  ["both are set", { S3_BUCKET: "photos" }],
])("names the two photo store settings when %s", ([, overrides]) => {
  expect(() => loadConfig({ ...ENVIRONMENT, ...overrides })).toThrow(
    "PHOTO_DIRECTORY or S3_BUCKET is required, but not both",
  );
});

test("accepts S3_BUCKET instead of PHOTO_DIRECTORY", () => {
  expect(
    loadConfig({ ...ENVIRONMENT, PHOTO_DIRECTORY: "", S3_BUCKET: "photos" }),
  ).toMatchObject({ S3_BUCKET: "photos", S3_REGION: "us-east-1" });
});

test("names the missing setting when only some of Stripe's are set", () => {
  expect(() =>
    loadConfig({
      ...ENVIRONMENT,
      STRIPE_SECRET_KEY: "sk_test_key",
      STRIPE_PRICE_ID: "price_plan",
    }),
  ).toThrow("STRIPE_WEBHOOK_SECRET is required");
});

test("reads Android fingerprints in any letter case and with spaces between them", () => {
  const [first, second] = ["ab", "CD"].map((byte) =>
    Array(32).fill(byte).join(":"),
  );

  const config = loadConfig({
    ...ENVIRONMENT,
    ANDROID_CERT_FINGERPRINTS: `${first}, ${second}`,
  });

  expect(config.ANDROID_CERT_FINGERPRINTS).toEqual([
    first.toUpperCase(),
    second,
  ]);
});
