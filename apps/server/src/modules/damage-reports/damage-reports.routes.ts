export function registerDamageReportRoutes(): void {
  // This module has no routes yet.
}
