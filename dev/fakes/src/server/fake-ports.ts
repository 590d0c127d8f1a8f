import type { Geocoder } from "@tidyshift/server/ports/geocoder";
import { createFakeGeocoder } from "./fake-geocoder";
import { createFakeMailer, type FakeMailer } from "./fake-mailer";

/** The stand-ins for every outside service of the server. */
export interface FakePorts {
  mailer: FakeMailer;
  geocoder: Geocoder;
}

export function createFakePorts(): FakePorts {
  return { mailer: createFakeMailer(), geocoder: createFakeGeocoder() };
}
