import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { MemberAnalytics } from "@tidyshift/domain/schemas/analytics";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { useMemberAnalytics } from "./analytics-queries";
import { useFormatHours } from "./useFormatHours";

/** Everyone who worked in `range`, by hours. A row opens that member's timesheet. */
export function MemberListSheet({
  range,
  onClose,
}: {
  range: DateRange;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const formatHours = useFormatHours();
  const today = useToday();
  const [search, setSearch] = useState("");

  function describeWork({ shiftCount, cost }: MemberAnalytics): string {
    const shifts = t("shifts.count", { count: shiftCount });
    if (cost === undefined) {
      return shifts;
    }
    return `${shifts} · ${cost === null ? t("analytics.noHourlyCost") : formatMoney(cost)}`;
  }

  function openTimesheet(memberId: string): void {
    onClose();
    navigation.navigate("Timesheet", {
      memberId,
      date: range.to < today ? range.to : today,
    });
  }

  return (
    <RecordPickerSheet
      title={t("analytics.tables.members")}
      query={useMemberAnalytics(range, search)}
      search={search}
      onSearch={setSearch}
      renderRow={(member) => (
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={describeWork(member)}
          trailing={
            <Text variant="label" isTabular>
              {formatHours(member.workedSeconds)}
            </Text>
          }
          onPress={() => openTimesheet(member.memberId)}
        />
      )}
      empty={null}
      onClose={onClose}
    />
  );
}
