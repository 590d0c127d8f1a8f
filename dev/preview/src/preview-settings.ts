/** The `api` query parameter lets each browser test use its own server. */
export function getApiUrl(): string {
  return (
    new URLSearchParams(window.location.search).get("api") ??
    process.env.EXPO_PUBLIC_API_URL ??
    ""
  );
}
