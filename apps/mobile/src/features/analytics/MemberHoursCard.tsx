import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { MemberAnalytics } from "@tidyshift/domain/schemas/analytics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { ListGroup } from "../../ui/ListGroup";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { MemberListSheet } from "./MemberListSheet";
import { ShowAllRow } from "./ShowAllRow";
import { useFormatHours } from "./useFormatHours";

const MAX_BAR_COUNT = 5;

interface MemberHoursCardProps {
  range: DateRange;
  /** Sorted by hours, descending. */
  members: MemberAnalytics[];
  totalSeconds: number;
}

export function MemberHoursCard({
  range,
  members,
  totalSeconds,
}: MemberHoursCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const formatHours = useFormatHours();
  const listSheet = useDisclosure();
  const topMembers = members.slice(0, MAX_BAR_COUNT);
  const maxSeconds = Math.max(
    1,
    ...topMembers.map(({ workedSeconds }) => workedSeconds),
  );
  const areFirstNamesUnique =
    new Set(topMembers.map(({ firstName }) => firstName)).size ===
    topMembers.length;

  return (
    <>
      <ListGroup>
        <View style={styles.card}>
          <View style={styles.row}>
            <Text role="heading" variant="label" style={styles.fill}>
              {t("analytics.tables.members")}
            </Text>
            <Text variant="bodySmall" color="textSecondary" isTabular>
              {formatHours(totalSeconds)}
            </Text>
          </View>
          {topMembers.map(({ memberId, name, firstName, workedSeconds }) => (
            <View
              key={memberId}
              accessible
              aria-label={`${name}: ${formatHours(workedSeconds)}`}
              style={styles.row}
            >
              <Text
                variant="bodySmall"
                numberOfLines={1}
                style={areFirstNamesUnique ? styles.firstName : styles.fullName}
              >
                {areFirstNamesUnique ? firstName : name}
              </Text>
              <View style={styles.fill}>
                <View
                  style={[
                    styles.bar,
                    { width: `${(100 * workedSeconds) / maxSeconds}%` },
                  ]}
                />
              </View>
              <Text
                variant="bodySmall"
                align="right"
                isTabular
                style={{ minWidth: 52 * fontScale }}
              >
                {formatHours(workedSeconds)}
              </Text>
            </View>
          ))}
        </View>
        <ShowAllRow
          label={t("analytics.showAllMembers")}
          onPress={listSheet.open}
        />
      </ListGroup>
      {listSheet.isOpen && (
        <MemberListSheet range={range} onClose={listSheet.close} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  firstName: { width: "22%" },
  fullName: { width: "40%" },
  bar: { height: 8, borderRadius: radii.full, backgroundColor: colors.primary },
}));
