import { concurrently } from "concurrently";
import { devSettings, getDevServerUrl } from "./dev-settings";

const { host, bundlerPort, previewPort } = devSettings;

const expoEnvironment = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Turns off Expo's announcement on the local network and its separate DevTools window.
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_PUBLIC_API_URL: getDevServerUrl(),
  BROWSER: "none",
};

console.log(`
  Browser preview  http://localhost:${previewPort}
  Server           ${getDevServerUrl()}
  Phone bundler    http://${host ?? "localhost"}:${bundlerPort}
`);

const { result } = concurrently(
  [
    {
      name: "server",
      command: "tsx watch --clear-screen=false dev/server/src/main.ts",
    },
    {
      name: "preview",
      cwd: "dev/preview",
      command: `npm start --silent -- --port ${previewPort}`,
      env: expoEnvironment,
    },
    {
      name: "phone",
      cwd: "apps/mobile",
      command: `expo start --dev-client ${host ? "--lan" : "--localhost"} --port ${bundlerPort}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  ],
  { killOthersOn: ["failure", "success"] },
);

// concurrently has already printed which process failed.
result.catch(() => {
  process.exitCode = 1;
});
