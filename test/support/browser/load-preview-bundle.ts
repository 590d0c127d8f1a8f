/** The first bundling takes minutes on a cold cache, which must not count against a test's timeout. */
export default async function loadPreviewBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const response = await fetch(
    new URL(
      /<script src="([^"]+)"/.exec(html)[1].replaceAll("&amp;", "&"),
      baseURL,
    ),
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling the preview failed: ${body.slice(0, 2000)}`);
  }
}
