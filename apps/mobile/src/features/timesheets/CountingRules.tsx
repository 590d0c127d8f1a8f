import InfoIcon from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { IconText } from "../../ui/IconText";

/** Says how the company's settings count breaks, night hours and travel. */
export function CountingRules(): ReactNode {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormatters();
  const { breaksCountAsWork, nightStartTime, nightEndTime, maxTravelMinutes } =
    useMembership().company;
  const sentences = [
    t(
      breaksCountAsWork
        ? "timesheets.rules.breaksIncluded"
        : "timesheets.rules.breaksExcluded",
    ),
    t("timesheets.rules.night", {
      times: `${formatLocalTime(nightStartTime)}–${formatLocalTime(nightEndTime)}`,
    }),
    t("timesheets.rules.travel", { minutes: maxTravelMinutes }),
  ];
  return <IconText icon={InfoIcon}>{sentences.join(" ")}</IconText>;
}
