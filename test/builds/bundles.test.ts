// These tests read the output of `npm run build` and `npm run build:mobile`.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";

const DEVELOPMENT_SOURCE =
  /^(\.\.\/|\/)*(dev|test|bench)\/|node_modules\/(@tidyshift\/(fakes|dev-server|preview)|react-native-web|react-dom)\//;

function listFiles(directory, extension) {
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => join(directory, name));
}

function getBundleDirectory(target) {
  return target === "server"
    ? "apps/server/dist"
    : `apps/mobile/dist/_expo/static/js/${target}`;
}

test.for(["server", "ios", "android"])(
  "the %s bundle contains no development code",
  (target) => {
    const sources = listFiles(getBundleDirectory(target), ".map").flatMap(
      (path) => JSON.parse(readFileSync(path, "utf8")).sources,
    );

    expect(sources).toContainEqual(
      expect.stringMatching(
        /^(\.\.\/|\/)*packages\/domain\/src\/rules\/geofence\.ts$/,
      ),
    );
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual(
      [],
    );
  },
);

test.for(["ios", "android"])(
  "the %s Hermes bundle is under 8 MB",
  (platform) => {
    const [bundlePath] = listFiles(getBundleDirectory(platform), ".hbc");

    expect(statSync(bundlePath).size).toBeLessThan(8_000_000);
  },
);
