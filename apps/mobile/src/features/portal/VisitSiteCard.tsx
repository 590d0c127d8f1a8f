import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePorts } from "../../ports/ports";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";

/** The site's address and the geofence that a verified visit refers to. */
export function VisitSiteCard({ site }: { site: SiteSummary }): ReactNode {
  const { SiteMap } = usePorts();
  const pin = toCoordinates(site);
  return (
    <ListGroup>
      <View>
        <ListRow icon={MapPinIcon} title={site.address} />
        {pin && (
          <View style={styles.map}>
            <SiteMap pin={pin} geofenceMeters={site.geofenceMeters} />
          </View>
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
});
