import type { Client } from "@tidyshift/domain/schemas/clients";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { loadNextPage } from "../../ui/PagedList";
import { SectionHeader } from "../../ui/SectionHeader";
import { useSites } from "../sites/site-queries";
import { SiteRow } from "../sites/SiteRow";

/** The client's unarchived sites, as children of a ScreenBody. */
export function ClientSites({
  client: { id: clientId, siteCount },
}: {
  client: Client;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sitesQuery = useSites("", { clientId });

  return (
    <>
      <SectionHeader
        variant="label"
        title={t("clients.siteCount", { count: siteCount })}
      />
      <ListGroup inset="thumbnail">
        <ListRow
          leading={<IconTile icon={PlusIcon} size={48} />}
          title={t("clients.addSite")}
          onPress={() => navigation.navigate("SiteForm", { clientId })}
        />
        {sitesQuery.data?.items.map((site) => (
          <SiteRow key={site.id} site={site} />
        ))}
      </ListGroup>
      {sitesQuery.hasNextPage && (
        <Button
          label={t("common.loadMore")}
          variant="text"
          isLoading={sitesQuery.isFetchingNextPage}
          onPress={() => loadNextPage(sitesQuery)}
        />
      )}
    </>
  );
}
