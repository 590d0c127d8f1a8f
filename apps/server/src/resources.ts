/**
 * Resolves a path such as "migrations" against the server's package directory.
 * That directory is one level above both this file and the bundles in dist/.
 */
export function resolveResourceUrl(relativePath: string): URL {
  return new URL(`../${relativePath}`, import.meta.url);
}
