import { addDays, toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { Shift, ShiftQuery } from "@tidyshift/domain/schemas/shifts";
import PlusIcon from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCompanyList, type ListQuery } from "../../api/company-queries";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import { useStackNavigation } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { CheckRow } from "../../ui/CheckRow";
import { EmptyState } from "../../ui/EmptyState";
import { FilterRow } from "../../ui/FilterChip";
import { PagedList } from "../../ui/PagedList";
import { PeriodStepper } from "../../ui/PeriodStepper";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import { MemberFilterChip, SiteFilterChip } from "../filters/RecordFilterChips";
import { SiteThumbnail } from "../photos/SiteThumbnail";

interface ShiftPickerSheetProps {
  selectedShift: Shift | undefined;
  /** The member whose shifts are listed at first. */
  initialMemberId: string | undefined;
  onSelect: (shift: Shift) => void;
  onClose: () => void;
}

function useShiftOptions(filters: Omit<ShiftQuery, "limit">): ListQuery<Shift> {
  return useCompanyList(
    ["shiftOptions", filters],
    ({ api, companyId }, cursor) =>
      api.GET("/v1/companies/{companyId}/shifts", {
        params: { path: { companyId }, query: { ...filters, cursor } },
      }),
    { persistence: "never" },
  );
}

/** Picks one of a day's shifts. */
export function ShiftPickerSheet({
  selectedShift,
  initialMemberId,
  onSelect,
  onClose,
}: ShiftPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { DateTimePicker } = usePorts();
  const { timezone } = useMembership().company;
  const { formatTimeRange, formatList } = useFormatters();
  const formatDay = useFormatDay();
  const today = useToday();
  const [date, setDate] = useState(
    selectedShift ? toLocalDate(selectedShift.start, timezone) : today,
  );
  const [cleanerId, setCleanerId] = useState(initialMemberId);
  const [siteId, setSiteId] = useState<string>();
  const query = useShiftOptions({ from: date, to: date, cleanerId, siteId });
  const datePicker = useDisclosure();

  function addShift(): void {
    onClose();
    navigation.navigate("ShiftForm", { date, cleanerId, siteId });
  }

  function describeShift({ start, end, cleaners, status }: Shift): string {
    const names = formatList(cleaners.map(({ firstName }) => firstName));
    return [formatTimeRange(start, end), t(`shiftStatus.${status}`), names]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <BottomSheet
      title={t("attendance.shift")}
      size="full"
      footer={
        <Button
          label={t("shifts.newTitle")}
          icon={PlusIcon}
          variant="neutral"
          onPress={addShift}
        />
      }
      onClose={onClose}
    >
      <View style={styles.stepper}>
        <PeriodStepper
          label={formatDay(date)}
          onStep={(step) => setDate(addDays(date, step))}
          onPressLabel={datePicker.open}
        />
      </View>
      <FilterRow>
        <MemberFilterChip selectedId={cleanerId} onChange={setCleanerId} />
        <SiteFilterChip selectedId={siteId} onChange={setSiteId} />
      </FilterRow>
      <PagedList
        query={query}
        inset="thumbnail"
        isInSheet
        renderRow={(shift) => (
          <CheckRow
            role="radio"
            leading={<SiteThumbnail photoId={shift.site.thumbnailPhotoId} />}
            title={shift.site.name}
            subtitle={describeShift(shift)}
            isChecked={shift.id === selectedShift?.id}
            onPress={() => {
              onClose();
              onSelect(shift);
            }}
          />
        )}
        empty={
          <EmptyState
            illustration="emptySchedule"
            title={t("attendance.noShiftsTitle")}
            message={t("attendance.noShiftsMessage")}
          />
        }
      />
      {datePicker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t("period.jumpToDate")}
          value={date}
          onChange={setDate}
          onClose={datePicker.close}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm },
});
