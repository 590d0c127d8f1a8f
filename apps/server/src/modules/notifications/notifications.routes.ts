export function registerNotificationRoutes(): void {
  // This module has no routes yet.
}
