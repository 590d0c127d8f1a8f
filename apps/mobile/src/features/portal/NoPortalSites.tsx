import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../ui/EmptyState";

export function NoPortalSites(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="emptySites"
      title={t("portal.sites.emptyTitle")}
      message={t("portal.sites.emptyMessage")}
    />
  );
}
