import { normalizeSearchText } from "@tidyshift/domain/rules/names";
import type { Geocoder } from "@tidyshift/server/ports/geocoder";
import { DEMO_ADDRESSES } from "../demo-addresses";

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s,]+/);
}

/** Matches a demo address by its first word and house number, and suggests it if only the first word is given. */
export function createFakeGeocoder(): Geocoder {
  return {
    geocode(address) {
      const typedWords = splitWords(address);
      const suggestions = Object.values(DEMO_ADDRESSES).filter(({ label }) =>
        typedWords.includes(splitWords(label)[0] ?? ""),
      );
      const match = suggestions.find(({ label }) =>
        typedWords.includes(/\d+/.exec(label)?.[0] ?? ""),
      );
      return Promise.resolve(
        match
          ? { match: { lat: match.lat, lng: match.lng }, suggestions: [] }
          : { match: null, suggestions },
      );
    },
  };
}
