import type { SubstituteCandidate } from "@tidyshift/domain/schemas/substitutions";
import type { LucideIcon } from "lucide-react-native";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClockIcon from "lucide-react-native/icons/clock";
import ClockAlertIcon from "lucide-react-native/icons/clock-alert";
import InfoIcon from "lucide-react-native/icons/info";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing, type ColorName } from "../../ui/tokens";
import { useFormatHourCount } from "../shifts/useFormatHourCount";

interface CandidateFactsProps {
  candidate: SubstituteCandidate;
  lacksTravelTime?: boolean;
  /** Spreads the facts over the full width. */
  isSpread?: boolean;
}

/** The reasons for a candidate's rank. */
export function CandidateFacts({
  candidate,
  lacksTravelTime = false,
  isSpread = false,
}: CandidateFactsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { hasWorkedAtSite, distanceMeters } = candidate;

  return (
    <View style={[styles.facts, isSpread && styles.spread]}>
      {hasWorkedAtSite ? (
        <Fact
          icon={CircleCheckIcon}
          color="primary"
          label={t("cover.knowsSite")}
        />
      ) : (
        <Fact icon={InfoIcon} color="warning" label={t("cover.newToSite")} />
      )}
      {distanceMeters !== null && (
        <Fact
          icon={MapPinIcon}
          label={
            distanceMeters === 0
              ? t("cover.noTravel")
              : t("cover.distance", {
                  distance: formatDistance(distanceMeters),
                })
          }
        />
      )}
      <WeekHoursFact candidate={candidate} />
      {lacksTravelTime && (
        <Fact
          icon={TriangleAlertIcon}
          color="danger"
          label={t("cover.shortTravelTime")}
        />
      )}
    </View>
  );
}

function WeekHoursFact({
  candidate: { weekSeconds, weeklyLimitSeconds, isWithinLimit },
}: {
  candidate: SubstituteCandidate;
}): ReactNode {
  const { t } = useTranslation();
  const formatHours = useFormatHourCount();
  const hours = formatHours(weekSeconds);
  if (weeklyLimitSeconds === null) {
    return <Fact icon={ClockIcon} label={t("cover.weekHours", { hours })} />;
  }
  const values = { hours, limit: formatHours(weeklyLimitSeconds) };
  return isWithinLimit ? (
    <Fact icon={ClockIcon} label={t("cover.hoursOfLimit", values)} />
  ) : (
    <Fact
      icon={ClockAlertIcon}
      color="danger"
      label={t("cover.overLimit", values)}
    />
  );
}

function Fact({
  icon,
  color,
  label,
}: {
  icon: LucideIcon;
  color?: ColorName;
  label: string;
}): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={14} color={color} />
      <Text
        variant={color ? "captionStrong" : "caption"}
        color={color ?? "textSecondary"}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: "space-between" },
  fact: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
  },
});
