import type { AddressSuggestion } from "@tidyshift/domain/schemas/geocoding";

/** The addresses of the demo company's fictional sites, with approximate positions. */
export const DEMO_ADDRESSES = {
  iskra: { label: "Ozaljska ulica 34, Zagreb", lat: 45.7989, lng: 15.9478 },
  kula: { label: "Heinzelova ulica 19, Zagreb", lat: 45.8118, lng: 16.0009 },
  lipa: { label: "Ilica 128, Zagreb", lat: 45.8121, lng: 15.9571 },
  lumen: { label: "Radnička cesta 52, Zagreb", lat: 45.8031, lng: 16.0052 },
  orbit: { label: "Savska cesta 26, Zagreb", lat: 45.8038, lng: 15.9636 },
  sava: { label: "Slavonska avenija 7, Zagreb", lat: 45.7966, lng: 16.0247 },
  vita: { label: "Maksimirska cesta 41, Zagreb", lat: 45.8168, lng: 16.0031 },
} satisfies Record<string, AddressSuggestion>;
