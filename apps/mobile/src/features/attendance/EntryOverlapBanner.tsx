import type { EntryOverlapDetails } from "@tidyshift/domain/schemas/attendance";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { useFormatTimeSpan } from "./useFormatTimeSpan";

export function EntryOverlapBanner({
  overlap: { siteName, clockInAt, clockOutAt },
}: {
  overlap: EntryOverlapDetails;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatTimeSpan = useFormatTimeSpan();

  return (
    <Banner
      tone="danger"
      icon={CircleAlertIcon}
      title={t("errors.entry_overlap")}
      message={`${siteName} · ${formatDate(clockInAt, "short")}, ${formatTimeSpan(clockInAt, clockOutAt)}`}
    />
  );
}
