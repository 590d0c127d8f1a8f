export function registerProofOfServiceRoutes(): void {
  // This module has no routes yet.
}
