import type { LoadSamplePhoto } from "@tidyshift/fakes/mobile/sample-photos";
import { Asset } from "expo-asset";
import damageDetail from "../../fakes/assets/damage-glass-detail.jpg";
import damage from "../../fakes/assets/damage-glass.jpg";
import kitchen from "../../fakes/assets/room-kitchen.jpg";
import office from "../../fakes/assets/room-office.jpg";
import supplies from "../../fakes/assets/room-supplies.jpg";
import washroom from "../../fakes/assets/room-washroom.jpg";

const DRAWINGS = {
  camera: [damage, damageDetail, office, kitchen, washroom],
  library: [kitchen, office, supplies, washroom],
};

/** Returns the drawings of each source in turn. */
export function createDrawingLoader(): LoadSamplePhoto {
  const loadCounts = { camera: 0, library: 0 };
  return async (source) => {
    const drawing =
      DRAWINGS[source][loadCounts[source]++ % DRAWINGS[source].length] ??
      damage;
    const response = await fetch(Asset.fromModule(drawing).uri);
    return new Uint8Array(await response.arrayBuffer());
  };
}
