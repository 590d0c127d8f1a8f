import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES } from "@tidyshift/domain/languages";
import { beforeAll, expect, test } from "vitest";

const IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

let projectDirectory;

// Prebuild runs on a copy, because it rewrites package.json and a developer's own native projects.
// The copy lies at the same depth as apps/mobile, so that the relative paths of app.config.ts resolve.
beforeAll(() => {
  mkdirSync(".data", { recursive: true });
  projectDirectory = mkdtempSync(".data/prebuild-");
  for (const name of ["package.json", "app.config.ts", "assets"]) {
    cpSync(join("apps/mobile", name), join(projectDirectory, name), {
      recursive: true,
    });
  }
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return () => rmSync(projectDirectory, { recursive: true });
}, 300_000);

function listMatches(path, pattern) {
  return [
    ...readFileSync(join(projectDirectory, path), "utf8").matchAll(pattern),
  ]
    .map((match) => match[1])
    .sort();
}

test("iOS declares only the camera, the photo library and foreground location", () => {
  const permissions = listMatches(
    "ios/Tidyshift/Info.plist",
    /<key>(\w+UsageDescription)</g,
  );

  // The development client adds the local network permission and removes it from release builds.
  expect(
    permissions.filter((name) => name !== "NSLocalNetworkUsageDescription"),
  ).toEqual(IOS_PERMISSIONS);
});

test.for(LANGUAGES)("iOS has every permission text in %s", (language) => {
  expect(
    listMatches(
      `ios/Tidyshift/Supporting/${language}.lproj/InfoPlist.strings`,
      /^"?(\w+)"? = "[^"]+";$/gm,
    ),
  ).toEqual(IOS_PERMISSIONS);
});

test("Android declares only the camera, photos, foreground location, the network and vibration", () => {
  const permissions = listMatches(
    "android/app/src/main/AndroidManifest.xml",
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );

  // The photo picker needs the storage permissions on Android 10 and earlier.
  expect(permissions).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});
