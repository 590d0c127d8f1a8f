export function registerTimeEntryRoutes(): void {
  // This module has no routes yet.
}
