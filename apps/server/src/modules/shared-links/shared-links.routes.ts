export function registerSharedLinkRoutes(): void {
  // This module has no routes yet.
}
