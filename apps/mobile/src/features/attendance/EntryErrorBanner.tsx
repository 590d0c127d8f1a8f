import type { EntryOverlapDetails } from "@tidyshift/domain/schemas/attendance";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { useFormatTimeSpan } from "./useFormatTimeSpan";

interface EntryErrorBannerProps {
  timesError?: string;
  overlap: EntryOverlapDetails | null;
}

/** Says why the times were refused. It sits above the submit button, because the time fields may be scrolled out of view. */
export function EntryErrorBanner({
  timesError,
  overlap,
}: EntryErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatTimeSpan = useFormatTimeSpan();

  if (timesError !== undefined) {
    return <Banner tone="danger" icon={CircleAlertIcon} title={timesError} />;
  }
  if (overlap === null) {
    return null;
  }
  const { siteName, clockInAt, clockOutAt } = overlap;
  return (
    <Banner
      tone="danger"
      icon={CircleAlertIcon}
      title={t("errors.entry_overlap")}
      message={`${siteName} · ${formatDate(clockInAt, "short")}, ${formatTimeSpan(clockInAt, clockOutAt)}`}
    />
  );
}
