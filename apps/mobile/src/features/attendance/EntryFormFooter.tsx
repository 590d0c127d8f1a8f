import type { EntryOverlapDetails } from "@tidyshift/domain/schemas/attendance";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import type { EntryFormSubmission } from "./entry-form";
import { useFormatTimeSpan } from "./useFormatTimeSpan";

interface EntryFormFooterProps {
  label: string;
  isDestructive?: boolean;
  timesError?: string;
  submission: EntryFormSubmission;
}

/** The submit button. A refusal of the times is shown above it, because the time fields may be scrolled out of view. */
export function EntryFormFooter({
  label,
  isDestructive = false,
  timesError,
  submission: { submitForm, isSubmitting, overlap },
}: EntryFormFooterProps): ReactNode {
  return (
    <>
      <TimesErrorBanner timesError={timesError} overlap={overlap} />
      <Button
        label={label}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

function TimesErrorBanner({
  timesError,
  overlap,
}: {
  timesError: string | undefined;
  overlap: EntryOverlapDetails | null;
}): ReactNode {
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
