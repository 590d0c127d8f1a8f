import type { PhotoLibrary } from "@tidyshift/mobile/src/ports/photos";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";
import type { LoadSamplePhoto } from "./sample-photos";

export interface FakePhotoLibrary extends PhotoLibrary {
  access: ObservableValue<"granted" | "denied">;
}

/** The user always picks one photo. */
export function createFakePhotoLibrary(
  loadSamplePhoto: LoadSamplePhoto,
): FakePhotoLibrary {
  const access = createObservableValue<"granted" | "denied">("granted");
  return {
    access,
    pickPhotos: async () =>
      access.get() === "granted"
        ? [await loadSamplePhoto("library")]
        : "denied",
  };
}
