import { toLocalTime } from "@tidyshift/domain/rules/calendar";
import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { formatTimezoneName } from "@tidyshift/domain/rules/regions";
import GlobeIcon from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../auth/membership-context";
import { usePorts } from "../ports/ports";
import { IconText } from "../ui/IconText";
import { useNow } from "../ui/useNow";

/** Names the company's time zone if the phone's clock shows another time. */
export function TimezoneNote(): ReactNode {
  const { t } = useTranslation();
  const { getDeviceLocale } = usePorts();
  const { timezone } = useMembership().company;
  const now = useNow(HOUR_SECONDS);

  if (
    toLocalTime(now, getDeviceLocale().timezone ?? timezone) ===
    toLocalTime(now, timezone)
  ) {
    return null;
  }
  return (
    <IconText icon={GlobeIcon}>
      {t("common.timezoneNote", { timezone: formatTimezoneName(timezone) })}
    </IconText>
  );
}
