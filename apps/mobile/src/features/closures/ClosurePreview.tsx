import type { UseQueryResult } from "@tanstack/react-query";
import {
  MAX_CLOSURE_SHIFTS,
  type ClosureCounts,
} from "@tidyshift/domain/schemas/closures";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError, hasErrorCode } from "../../api/api-error";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { IconText } from "../../ui/IconText";

/** Says how many shifts a closure would cancel, or why that is unknown. */
export function ClosurePreview({
  query,
}: {
  query: UseQueryResult<ClosureCounts>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  if (query.isPaused) {
    return (
      <Banner
        tone="warning"
        icon={CloudOffIcon}
        title={t("common.offlineTitle")}
        message={t("common.offlineMessage")}
      />
    );
  }
  // The form sends only valid input, so this is the limit on the number of shifts.
  if (hasErrorCode(query.error, "validation_failed")) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={t("closures.tooMany", {
          maximum: formatNumber(MAX_CLOSURE_SHIFTS),
        })}
      />
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={describeError(t, query.error)}
        action={{
          label: t("common.retry"),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  if (query.data === undefined) {
    return null;
  }

  const { shiftCount, startedCount } = query.data;
  return (
    <>
      {shiftCount === 0 ? (
        <Banner tone="neutral" icon={CalendarIcon} title={t("closures.none")} />
      ) : (
        <Banner
          tone="warning"
          icon={CalendarXIcon}
          title={t("closures.affected", { count: shiftCount })}
          message={t("closures.affectedHint")}
        />
      )}
      {startedCount > 0 && (
        <IconText icon={CircleDotIcon}>
          {t("closures.started", { count: startedCount })}
        </IconText>
      )}
    </>
  );
}
