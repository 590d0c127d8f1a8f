export function registerStatementRoutes(): void {
  // This module has no routes yet.
}
