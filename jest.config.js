const UNCOMPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@formatjs",
  "@shopify",
  "standard-navigation",
  "sonner-native",
  "lucide-react-native",
];

module.exports = {
  testTimeout: 120_000,
  // The app's modules stay in memory after each test file.
  workerIdleMemoryLimit: "2GB",
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/mobile", "<rootDir>/test/acceptance"],
    testMatch: ["**/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/test/support/mobile/environment.cjs",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/mobile/setup.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
  })),
};
