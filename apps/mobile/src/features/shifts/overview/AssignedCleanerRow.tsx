import type { Shift } from "@tidyshift/domain/schemas/shifts";
import PhoneIcon from "lucide-react-native/icons/phone";
import UserRoundPenIcon from "lucide-react-native/icons/user-round-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { Avatar } from "../../../ui/Avatar";
import { IconButton } from "../../../ui/IconButton";
import { PressableRow } from "../../../ui/PressableRow";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import { useDisclosure } from "../../../ui/useDisclosure";
import { useOpenUrl } from "../../../ui/useOpenUrl";
import { useMember } from "../../team/member-queries";
import { STATUSES_BY_CLEANER_STATE } from "../staffing-status";
import { StaffingStatusChip } from "../StaffingStatusChip";
import { ReassignShiftSheet } from "./ReassignShiftSheet";

// In points at normal text size. With less room, the buttons wrap below the name.
const MIN_TITLES_WIDTH = 140;

/** A cleaner of `shift` who has no time entry. */
export function AssignedCleanerRow({
  shift,
  cleaner,
}: {
  shift: Shift;
  cleaner: Shift["cleaners"][number];
}): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useMembership();
  const { fontScale } = useWindowDimensions();
  const sheet = useDisclosure();
  const { id, firstName, name = firstName, state = "scheduled" } = cleaner;
  const isCallable =
    (state === "late" || state === "missed") && id !== memberId;
  const isReplaceable =
    shift.status !== "canceled" && shift.cleaners.length > 1;

  return (
    <PressableRow style={styles.row}>
      <Avatar name={name} />
      <View style={styles.content}>
        <View
          style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}
        >
          <Text variant="headline">{name}</Text>
          <StaffingStatusChip status={STATUSES_BY_CLEANER_STATE[state]} />
        </View>
        {(isCallable || isReplaceable) && (
          <View style={styles.actions}>
            {isCallable && <CallCleanerButton memberId={id} />}
            {isReplaceable && (
              <IconButton
                icon={UserRoundPenIcon}
                label={t("shifts.replaceCleaner", { name: firstName })}
                variant="muted"
                color="primary"
                onPress={sheet.open}
              />
            )}
          </View>
        )}
      </View>
      {sheet.isOpen && (
        <ReassignShiftSheet
          shift={shift}
          replacedCleaner={cleaner}
          onClose={sheet.close}
        />
      )}
    </PressableRow>
  );
}

function CallCleanerButton({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { phone, firstName } = useMember(memberId).data ?? {};
  if (!phone) {
    return null;
  }
  return (
    <IconButton
      icon={PhoneIcon}
      label={t("shifts.callCleaner", { name: firstName })}
      variant="muted"
      color="primary"
      onPress={() => openUrl(`tel:${phone}`)}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  titles: {
    flexGrow: 1,
    minHeight: 40,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  actions: {
    flexDirection: "row",
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
