import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  Analytics,
  SiteAnalytics,
} from "@tidyshift/domain/schemas/analytics";
import InfoIcon from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { IconText } from "../../ui/IconText";
import { ListGroup } from "../../ui/ListGroup";
import { useDisclosure } from "../../ui/useDisclosure";
import { ShowAllRow } from "./ShowAllRow";
import type { SiteSorting } from "./site-order";
import { SiteFiguresRow } from "./SiteFiguresRow";
import { SiteFiguresSheet } from "./SiteFiguresSheet";
import { SiteListSheet } from "./SiteListSheet";
import { SiteTableHeader } from "./SiteTableHeader";
import { useSiteColumns, type SiteFigures } from "./useSiteColumns";

const MAX_ROW_COUNT = 10;

interface SiteTableProps {
  range: DateRange;
  totals: Analytics["totals"];
  sites: SiteAnalytics[];
  sorting: SiteSorting;
  /** `sites` are still in the previous order. */
  isSorting: boolean;
}

/** The totals and the first sites of the chosen order. The rest are in a sheet with search. */
export function SiteTable({
  range,
  totals,
  sites,
  sorting,
  isSorting,
}: SiteTableProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const listSheet = useDisclosure();
  const [selectedFigures, setSelectedFigures] = useState<SiteFigures>();
  const totalFigures: SiteFigures = {
    ...totals,
    name: t("filters.allSites"),
  };
  const layout = useSiteColumns(totalFigures);

  function openSite(siteId: string): void {
    setSelectedFigures(undefined);
    listSheet.close();
    navigation.navigate("SiteForm", { siteId });
  }

  function selectFigures(figures: SiteFigures): void {
    Keyboard.dismiss();
    setSelectedFigures(figures);
  }

  const figuresSheet = selectedFigures && (
    <SiteFiguresSheet
      figures={selectedFigures}
      onOpenSite={openSite}
      onClose={() => setSelectedFigures(undefined)}
    />
  );

  return (
    <>
      <ListGroup>
        <SiteTableHeader
          title={t("analytics.tables.sites")}
          layout={layout}
          sorting={sorting}
        />
        {[totalFigures, ...sites.slice(0, MAX_ROW_COUNT)].map((figures) => (
          <View
            key={figures.siteId ?? "totals"}
            style={isSorting && styles.outdated}
          >
            <SiteFiguresRow
              figures={figures}
              layout={layout}
              onPress={() => selectFigures(figures)}
            />
          </View>
        ))}
        {sites.length > MAX_ROW_COUNT && (
          <ShowAllRow
            label={t("analytics.showAllSites")}
            onPress={listSheet.open}
          />
        )}
      </ListGroup>
      {layout.isRounded && (
        <IconText icon={InfoIcon}>{t("analytics.roundingNote")}</IconText>
      )}
      {listSheet.isOpen ? (
        <SiteListSheet
          range={range}
          layout={layout}
          sorting={sorting}
          onSelect={selectFigures}
          onClose={listSheet.close}
        >
          {figuresSheet}
        </SiteListSheet>
      ) : (
        figuresSheet
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
});
