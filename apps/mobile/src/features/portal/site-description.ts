import type { PortalSite } from "@tidyshift/domain/schemas/portal";

/** The address of `site`, after its client's name if `allSites` belong to several clients. */
export function describePortalSite(
  site: PortalSite,
  allSites: PortalSite[],
): string {
  return allSites.some(({ clientId }) => clientId !== site.clientId)
    ? `${site.clientName} · ${site.address}`
    : site.address;
}
