/** `DEV_HOST` is this computer's address on the local network. Setting it lets a phone connect. */
export const devSettings = {
  host: process.env.DEV_HOST,
  serverPort: Number(process.env.PORT ?? 3000),
  bundlerPort: Number(process.env.BUNDLER_PORT ?? 8081),
  previewPort: Number(process.env.PREVIEW_PORT ?? 8082),
  photoDirectory: ".data/photos",
};

export function getDevServerUrl(): string {
  return `http://${devSettings.host ?? "localhost"}:${devSettings.serverPort}`;
}
