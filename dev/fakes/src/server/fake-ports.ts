import type { Geocoder } from "@tidyshift/server/ports/geocoder";
import type { PhotoStore } from "@tidyshift/server/ports/photo-store";
import { createFakeGeocoder } from "./fake-geocoder";
import { createFakeMailer, type FakeMailer } from "./fake-mailer";
import { createFakePhotoStore } from "./fake-photo-store";

/** The stand-ins for every outside service of the server. */
export interface FakePorts {
  mailer: FakeMailer;
  geocoder: Geocoder;
  photoStore: PhotoStore;
}

export function createFakePorts(): FakePorts {
  return {
    mailer: createFakeMailer(),
    geocoder: createFakeGeocoder(),
    photoStore: createFakePhotoStore(),
  };
}
