export function registerAnalyticsRoutes(): void {
  // This module has no routes yet.
}
