export function registerScheduleRoutes(): void {
  // This module has no routes yet.
}
