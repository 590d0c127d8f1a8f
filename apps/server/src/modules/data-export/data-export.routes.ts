export function registerDataExportRoutes(): void {
  // This module has no routes yet.
}
