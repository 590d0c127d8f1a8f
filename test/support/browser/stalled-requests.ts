/** Leaves the requests that match `urlPattern` pending. Returns a function that aborts them and all later ones. */
export async function stallRequests(page, urlPattern) {
  let abortRequests;
  const abortRequested = new Promise((resolve) => {
    abortRequests = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await abortRequested;
    await route.abort();
  });
  return abortRequests;
}
