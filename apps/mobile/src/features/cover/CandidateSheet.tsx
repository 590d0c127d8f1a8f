import type {
  ProposalItem,
  SubstituteCandidate,
} from "@tidyshift/domain/schemas/substitutions";
import { capitalizeText } from "@tidyshift/locales/formatters";
import SearchIcon from "lucide-react-native/icons/search";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/Avatar";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { CheckMark, CheckRow } from "../../ui/CheckRow";
import { IconTile } from "../../ui/IconTile";
import { Separator } from "../../ui/ListGroup";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useSelectionHaptic } from "../../ui/useSelectionHaptic";
import { CleanerPickerSheet } from "../shifts/CleanerPickerSheet";
import { CandidateFacts } from "./CandidateFacts";
import type { ManualChoice } from "./useCoverForm";
import { useDescribeFreeTime } from "./useDescribeFreeTime";

interface CandidateSheetProps {
  item: ProposalItem;
  onChoose: (choice: ManualChoice) => void;
  onClose: () => void;
}

/** Offers the best candidates for `item`, any other member, or no substitute. */
export function CandidateSheet({
  item,
  onChoose,
  onClose,
}: CandidateSheetProps): ReactNode {
  const { t } = useTranslation();
  const [showsAllMembers, setShowsAllMembers] = useState(
    item.candidates.length === 0,
  );

  function chooseSubstitute(
    substituteId: string | null,
    substituteName?: string,
  ): void {
    onClose();
    onChoose({ shiftId: item.shiftId, substituteId, substituteName });
  }

  if (showsAllMembers) {
    return (
      <CleanerPickerSheet
        title={item.siteName}
        interval={{ start: item.start, end: item.end }}
        role="radio"
        selectedIds={item.substituteId === null ? [] : [item.substituteId]}
        onPress={({ id, name }) => chooseSubstitute(id, name)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={item.siteName}
      onClose={onClose}
      footer={
        <Button
          label={t("cover.someoneElse")}
          icon={SearchIcon}
          variant="neutral"
          onPress={() => setShowsAllMembers(true)}
        />
      }
    >
      <View role="radiogroup" style={styles.fullWidth}>
        {item.candidates.map((candidate) => (
          <CandidateRow
            key={candidate.memberId}
            item={item}
            candidate={candidate}
            onPress={() => chooseSubstitute(candidate.memberId, candidate.name)}
          />
        ))}
        <CheckRow
          role="radio"
          leading={<IconTile icon={UserRoundXIcon} tone="neutral" />}
          title={t("cover.noSubstitute")}
          subtitle={item.isStarted ? undefined : t("cover.noSubstituteHint")}
          isChecked={item.substituteId === null}
          onPress={() => chooseSubstitute(null)}
        />
      </View>
    </BottomSheet>
  );
}

function CandidateRow({
  item,
  candidate,
  onPress,
}: {
  item: ProposalItem;
  candidate: SubstituteCandidate;
  onPress: () => void;
}): ReactNode {
  const describeFreeTime = useDescribeFreeTime(item);
  const handlePress = useSelectionHaptic(onPress);
  const isChecked = candidate.memberId === item.substituteId;
  return (
    <>
      <PressableRow
        role="radio"
        aria-checked={isChecked}
        onPress={handlePress}
        style={styles.candidate}
      >
        <Avatar name={candidate.name} />
        <View style={styles.titles}>
          <Text variant="headline">{candidate.name}</Text>
          <Text
            variant="bodySmall"
            color="textSecondary"
            style={styles.freeTime}
          >
            {capitalizeText(describeFreeTime(candidate))}
          </Text>
          <CandidateFacts candidate={candidate} />
        </View>
        {isChecked && <CheckMark isChecked />}
      </PressableRow>
      <Separator inset="avatar" />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  candidate: { paddingVertical: spacing.md },
  titles: { flex: 1 },
  freeTime: { marginBottom: spacing.xs },
});
