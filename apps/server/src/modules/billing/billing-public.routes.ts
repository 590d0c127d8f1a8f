export function registerPublicBillingRoutes(): void {
  // This module has no routes yet.
}
