import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { AssigneeItem } from "@tidyshift/domain/schemas/dashboard";
import PhoneIcon from "lucide-react-native/icons/phone";
import PlayIcon from "lucide-react-native/icons/play";
import UserSearchIcon from "lucide-react-native/icons/user-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { useStackNavigation } from "../../../navigation/routes";
import { TextLink } from "../../../ui/TextLink";
import { spacing } from "../../../ui/tokens";
import { useOpenUrl } from "../../../ui/useOpenUrl";
import { AttentionAction } from "./AttentionRow";

export function LateCleanerActions({
  item: { shiftId, start, cleaner },
}: {
  item: AssigneeItem;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { company, memberId: ownMemberId } = useMembership();
  const openUrl = useOpenUrl();
  const { id: memberId, phone, state } = cleaner;
  const isSelf = memberId === ownMemberId;

  return (
    <>
      {isSelf && (
        <AttentionAction
          label={t("myShift.clockIn")}
          icon={PlayIcon}
          variant="primary"
          onPress={() => navigation.navigate("MyShift", { shiftId })}
        />
      )}
      {!isSelf && phone !== null && (
        <AttentionAction
          label={t("team.call")}
          icon={PhoneIcon}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      {!isSelf && state === "late" && (
        <AttentionAction
          label={t("cover.title")}
          icon={UserSearchIcon}
          variant="primary"
          onPress={() =>
            navigation.navigate("FindCover", { shiftId, memberId })
          }
        />
      )}
      <View style={styles.links}>
        {state === "missed" && (
          <TextLink
            label={t("shifts.addEntry")}
            onPress={() =>
              navigation.navigate("TimeEntryForm", { shiftId, memberId })
            }
          />
        )}
        <TextLink
          label={t("absences.record")}
          onPress={() =>
            navigation.navigate("AbsenceForm", {
              memberId,
              date: toLocalDate(start, company.timezone),
            })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xl,
    paddingVertical: 6,
  },
});
