export function registerPhotoRoutes(): void {
  // This module has no routes yet.
}
