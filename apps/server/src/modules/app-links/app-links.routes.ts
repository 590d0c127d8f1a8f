export function registerAppLinkRoutes(): void {
  // This module has no routes yet.
}
