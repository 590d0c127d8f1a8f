export function registerActivityEventRoutes(): void {
  // This module has no routes yet.
}
