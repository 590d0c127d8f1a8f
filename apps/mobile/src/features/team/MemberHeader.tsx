import type { Member } from "@tidyshift/domain/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Avatar } from "../../ui/Avatar";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { MemberStatusChip } from "./MemberStatusChip";

export function MemberHeader({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.header}>
      <Avatar name={member.name} size={64} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="title2">{member.name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {member.joinedAt === null
              ? t("team.notJoined")
              : t("team.joined", {
                  date: formatDate(member.joinedAt, "dayMonthYear"),
                })}
          </Text>
        </View>
        <MemberStatusChip member={member} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
