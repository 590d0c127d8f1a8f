export function registerBillingRoutes(): void {
  // This module has no routes yet.
}
