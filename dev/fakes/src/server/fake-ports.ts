import type { Geocoder } from "@tidyshift/server/ports/geocoder";
import type { PhotoStore } from "@tidyshift/server/ports/photo-store";
import { createFakeGeocoder } from "./fake-geocoder";
import { createFakeMailer, type FakeMailer } from "./fake-mailer";
import { createFakePhotoStore } from "./fake-photo-store";
import { createFakePushSender, type FakePushSender } from "./fake-push-sender";

/** The stand-ins for every outside service of the server. */
export interface FakePorts {
  mailer: FakeMailer;
  pushSender: FakePushSender;
  geocoder: Geocoder;
  photoStore: PhotoStore;
}

export function createFakePorts(): FakePorts {
  return {
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    geocoder: createFakeGeocoder(),
    photoStore: createFakePhotoStore(),
  };
}
