export function registerTimesheetRoutes(): void {
  // This module has no routes yet.
}
