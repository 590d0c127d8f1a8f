import { FlashList } from "@shopify/flash-list";
import type { SubstitutionProposal } from "@tidyshift/domain/schemas/substitutions";
import BellIcon from "lucide-react-native/icons/bell";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { IconText } from "../../ui/IconText";
import { spacing } from "../../ui/tokens";
import { useRefreshControl } from "../../ui/useRefreshControl";
import { CandidateSheet } from "./CandidateSheet";
import { CoverHeader } from "./CoverHeader";
import { listSubstitutes } from "./proposal-items";
import { ProposalCard } from "./ProposalCard";
import type { CoverForm } from "./useCoverForm";

export function ProposalList({
  proposal,
  form,
}: {
  proposal: SubstitutionProposal;
  form: CoverForm;
}): ReactNode {
  const refreshControl = useRefreshControl();
  const [editedShiftId, setEditedShiftId] = useState<string>();
  const editedItem = proposal.items.find(
    ({ shiftId }) => shiftId === editedShiftId,
  );

  return (
    <>
      <FlashList
        data={proposal.items}
        keyExtractor={({ shiftId }) => shiftId}
        renderItem={({ item }) => (
          <ProposalCard
            item={item}
            form={form}
            onChangePress={() => setEditedShiftId(item.shiftId)}
          />
        )}
        ListHeaderComponent={
          <CoverHeader source={form.source} proposal={proposal} />
        }
        ListFooterComponent={<ProposalNotes proposal={proposal} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {editedItem && (
        <CandidateSheet
          item={editedItem}
          onChoose={form.setChoice}
          onClose={() => setEditedShiftId(undefined)}
        />
      )}
    </>
  );
}

function ProposalNotes({
  proposal: { items, remainingCount },
}: {
  proposal: SubstitutionProposal;
}): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const ownMemberId = useMembership().memberId;
  const substitutes = listSubstitutes(items).filter(
    ({ memberId }) => memberId !== ownMemberId,
  );
  const joinedNames = substitutes
    .filter(({ hasJoined }) => hasJoined)
    .map(({ firstName }) => firstName);
  const invitedNames = substitutes
    .filter(({ hasJoined }) => !hasJoined)
    .map(({ name }) => name);

  return (
    <View style={styles.notes}>
      {joinedNames.length > 0 && (
        <IconText icon={BellIcon}>
          {t("cover.notified", {
            count: joinedNames.length,
            names: formatList(joinedNames),
          })}
        </IconText>
      )}
      {invitedNames.length > 0 && (
        <IconText icon={BellOffIcon} color="warning">
          {t("cover.notJoined", { names: formatList(invitedNames) })}
        </IconText>
      )}
      {remainingCount > 0 && (
        <IconText icon={CalendarClockIcon}>
          {t("cover.remaining", { count: remainingCount })}
        </IconText>
      )}
      <TimezoneNote />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  notes: { gap: spacing.sm, paddingTop: spacing.xl },
});
