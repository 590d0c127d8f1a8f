export function registerAbsenceRoutes(): void {
  // This module has no routes yet.
}
