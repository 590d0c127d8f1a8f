export function registerDataExportDownloadRoutes(): void {
  // This module has no routes yet.
}
