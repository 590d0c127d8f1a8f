import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { ProposalItem } from "@tidyshift/domain/schemas/substitutions";
import RepeatIcon from "lucide-react-native/icons/repeat";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import { Avatar } from "../../ui/Avatar";
import { FieldError } from "../../ui/FieldError";
import { IconText } from "../../ui/IconText";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useFormatWeekdayList } from "../shifts/useFormatWeekdayList";
import { CandidateFacts } from "./CandidateFacts";
import { findSubstitute } from "./proposal-items";
import { TakeOverRow } from "./TakeOverRow";
import { UnfilledShiftOptions } from "./UnfilledShiftOptions";
import { findChoice, type CoverForm } from "./useCoverForm";
import { useDescribeFreeTime } from "./useDescribeFreeTime";

interface ProposalCardProps {
  item: ProposalItem;
  form: CoverForm;
  onChangePress: () => void;
}

export function ProposalCard({
  item,
  form,
  onChangePress,
}: ProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const describeFreeTime = useDescribeFreeTime(item);
  const substitute = findSubstitute(item);
  const choice = findChoice(form.manualChoices, item);
  const isChoiceKept = choice?.substituteId === item.substituteId;
  const rejectedName =
    isChoiceKept || form.query.isPlaceholderData
      ? undefined
      : choice?.substituteName;
  const hasCandidates = item.candidates.length > 0;

  return (
    <View style={styles.card}>
      <ItemHeading item={item} />
      {substitute ? (
        <ListGroup>
          <ChangeableRow
            leading={<Avatar name={substitute.name} />}
            title={substitute.name}
            subtitle={`${t(isChoiceKept ? "cover.chosen" : "cover.suggested")} · ${describeFreeTime(substitute)}`}
            onPress={onChangePress}
          />
          <View style={styles.details}>
            <CandidateFacts
              candidate={substitute}
              lacksTravelTime={item.lacksTravelTime}
              isSpread
            />
          </View>
        </ListGroup>
      ) : (
        <ListGroup>
          <ChangeableRow
            leading={<IconTile icon={UserRoundXIcon} tone="warning" />}
            title={t(
              hasCandidates ? "cover.noSubstitute" : "cover.noCandidate",
            )}
            subtitle={t(
              hasCandidates ? "cover.chosen" : "cover.noCandidateHint",
            )}
            onPress={onChangePress}
          />
          {!hasCandidates && <TakeOverRow item={item} form={form} />}
          {!item.isStarted && (
            <View style={styles.details}>
              <UnfilledShiftOptions item={item} form={form} />
            </View>
          )}
        </ListGroup>
      )}
      <FieldError
        message={rejectedName && t("cover.unavailable", { name: rejectedName })}
      />
    </View>
  );
}

function ItemHeading({
  item: { siteName, start, end, series, shiftCount },
}: {
  item: ProposalItem;
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatTimeRange, formatLocalDate } = useFormatters();
  const formatDay = useFormatDay();
  const formatWeekdayList = useFormatWeekdayList();
  return (
    <>
      <SectionHeader
        title={siteName}
        detail={`${formatDay(toLocalDate(start, timezone))}, ${formatTimeRange(start, end)}`}
      />
      {series && (
        <IconText icon={RepeatIcon}>
          {t("cover.series", {
            weekdays: formatWeekdayList(series.weekdays),
            shifts: t("shifts.count", { count: shiftCount }),
            date: formatLocalDate(series.lastDate, "dayMonthYear"),
          })}
        </IconText>
      )}
    </>
  );
}

function ChangeableRow(props: ComponentProps<typeof ListRow>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...props}
      variant="action"
      trailing={
        <Text variant="label" color="primary">
          {t("cover.change")}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.lg },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
