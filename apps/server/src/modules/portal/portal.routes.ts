export function registerPortalRoutes(): void {
  // This module has no routes yet.
}
