import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { ListSearchField } from "../../ui/SearchField";
import { NoPortalSites } from "./NoPortalSites";
import { usePortalSites } from "./portal-queries";
import { PortalHeader } from "./PortalHeader";
import { PortalSiteRow } from "./PortalSiteRow";
import { describePortalSite } from "./site-description";

const MAX_SITES_WITHOUT_SEARCH = 5;

export function PortalSitesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const allSites = usePortalSites("").data?.items ?? [];
  const sitesQuery = usePortalSites(search);

  return (
    <Screen>
      <PortalHeader title={t("tabs.sites")} />
      {(allSites.length > MAX_SITES_WITHOUT_SEARCH || search !== "") && (
        <ListSearchField
          placeholder={t("common.search")}
          onSearch={setSearch}
        />
      )}
      <PagedList
        query={sitesQuery}
        errorTitle={t("sites.loadError")}
        search={search}
        renderRow={(site) => (
          <PortalSiteRow
            site={site}
            description={describePortalSite(site, allSites)}
          />
        )}
        empty={<NoPortalSites />}
      />
    </Screen>
  );
}
