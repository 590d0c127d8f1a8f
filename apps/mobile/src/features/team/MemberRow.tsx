import type { Member } from "@tidyshift/domain/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { Avatar } from "../../ui/Avatar";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { MemberStatusChip } from "./MemberStatusChip";

export function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useMembership();
  const details = [
    t(`team.roles.${member.role}`),
    member.role === "manager" &&
      member.financeAccess &&
      t("team.financeAccess"),
    member.id === memberId && t("team.you"),
  ];

  return (
    <PressableRow onPress={onPress} style={styles.row}>
      <Avatar name={member.name} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="headline">{member.name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        {(!member.active || member.inviteStatus !== "joined") && (
          <MemberStatusChip member={member} />
        )}
      </View>
      <Chevron />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  // A chip that does not fit beside the name wraps below it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
