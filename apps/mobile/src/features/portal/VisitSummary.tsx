import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import { capitalizeText, formatDuration } from "@tidyshift/locales/formatters";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Avatar } from "../../ui/Avatar";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

const MAX_AVATAR_COUNT = 3;

/** The site, the crew and the times of a visit, as children of a ScreenBody. */
export function VisitSummary({ visit }: { visit: PortalVisit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timezone } = useMembership().company;
  const { formatLocalDate, formatDateRange, formatTime, formatList } =
    useFormatters();
  const from = toLocalDate(visit.arrivedAt, timezone);
  const to = toLocalDate(visit.finishedAt, timezone);
  const dateText =
    from === to
      ? capitalizeText(formatLocalDate(to, "medium"))
      : formatDateRange({ from, to });

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="title1" maxFontSizeMultiplier={1.2}>
            {visit.site.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {`${dateText} · ${formatList(visit.cleanerFirstNames)}`}
          </Text>
        </View>
        {visit.cleanerFirstNames
          .slice(0, MAX_AVATAR_COUNT)
          .map((firstName, index) => (
            <View key={index} style={styles.avatar}>
              <Avatar name={Array.from(firstName)[0] ?? ""} />
            </View>
          ))}
      </View>
      <View style={styles.card}>
        <View style={styles.figures}>
          <VisitFigure label={t("portal.visit.arrived")}>
            {formatTime(visit.arrivedAt)}
          </VisitFigure>
          <View style={styles.divider} />
          <VisitFigure label={t("portal.visit.finished")}>
            {formatTime(visit.finishedAt)}
          </VisitFigure>
          <View style={styles.divider} />
          <VisitFigure label={t("portal.visit.duration")}>
            <DurationText durationSeconds={visit.durationSeconds} />
          </VisitFigure>
        </View>
        {visit.isVerified && (
          <View style={styles.verification}>
            <Icon icon={ShieldCheckIcon} size={16} color="primary" />
            <Text variant="label" color="primary">
              {t("portal.visit.verified")}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

function VisitFigure({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
      <Text
        variant="title2"
        align="center"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {children}
      </Text>
    </View>
  );
}

/** Sets the units smaller than the numbers. */
function DurationText({
  durationSeconds,
}: {
  durationSeconds: number;
}): ReactNode {
  return formatDuration(durationSeconds)
    .split(/(\d+)/)
    .map((part, index) =>
      /\D/.test(part) ? (
        <Text key={index} variant="bodySmall" color="textSecondary">
          {part}
        </Text>
      ) : (
        part
      ),
    );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: "row", alignItems: "center" },
  titles: { flex: 1, marginRight: spacing.xl },
  avatar: {
    marginLeft: -spacing.sm,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  card: {
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  figures: { flexDirection: "row", paddingVertical: spacing.md },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "26%",
    paddingHorizontal: spacing.xs,
  },
  divider: {
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
  verification: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.primarySubtle,
  },
}));
