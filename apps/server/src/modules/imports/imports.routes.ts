export function registerImportRoutes(): void {
  // This module has no routes yet.
}
