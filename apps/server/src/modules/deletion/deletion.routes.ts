export function registerDeletionRoutes(): void {
  // This module has no routes yet.
}
