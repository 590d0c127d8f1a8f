import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { TabHeader } from "../../ui/TabHeader";

/** The header of a portal tab, which names the cleaning company. */
export function PortalHeader(props: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  return (
    <TabHeader
      {...props}
      subtitle={t("portal.subtitle", { companyName: company.name })}
    />
  );
}
