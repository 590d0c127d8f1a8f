import type { SiteAnalytics } from "@tidyshift/domain/schemas/analytics";
import { formatDuration } from "@tidyshift/locales/formatters";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/Banner";
import type { MissingRateAction } from "../reports/useMissingRateAction";

/** Says what the amounts omit. Renders nothing if every rate is known or the user has no finance access. */
export function MissingRatesBanner({
  figures: { unpricedVisitCount = 0, uncostedSeconds = 0 },
  action,
}: {
  figures: Pick<SiteAnalytics, "unpricedVisitCount" | "uncostedSeconds">;
  action?: MissingRateAction;
}): ReactNode {
  const { t } = useTranslation();
  const sentences = [
    unpricedVisitCount > 0 &&
      t("analytics.unpricedVisits", { count: unpricedVisitCount }),
    uncostedSeconds > 0 &&
      t("analytics.uncostedHours", {
        duration: formatDuration(uncostedSeconds),
      }),
  ].filter(Boolean);

  return (
    sentences.length > 0 && (
      <Banner
        tone="warning"
        icon={CircleAlertIcon}
        title={t("analytics.missingRates")}
        message={sentences.join(" ")}
        action={action}
      />
    )
  );
}
