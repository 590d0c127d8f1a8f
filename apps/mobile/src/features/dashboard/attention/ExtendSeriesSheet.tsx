import { addMonths } from "@tidyshift/domain/rules/calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast } from "sonner-native";
import { useErrorToast } from "../../../api/useErrorToast";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Button } from "../../../ui/Button";
import { CheckRow } from "../../../ui/CheckRow";
import { ListGroup } from "../../../ui/ListGroup";
import { Text } from "../../../ui/Text";
import { useLatestCallback } from "../../../useLatestCallback";
import { OverlapBanner } from "../../shifts/OverlapBanner";
import { findShiftOverlap } from "../../shifts/shift-overlap";
import { useExtendSeries } from "../dashboard-queries";

const MONTH_COUNT_OPTIONS = [1, 3, 6, 12];
const DEFAULT_MONTH_COUNT = 3;

interface ExtendSeriesSheetProps {
  shiftId: string;
  description: string;
  /** The series' current end. */
  untilDate: string;
  onClose: () => void;
}

export function ExtendSeriesSheet({
  shiftId,
  description,
  untilDate,
  onClose,
}: ExtendSeriesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const showErrorToast = useErrorToast();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const { mutateAsync, isPending, error, variables } = useExtendSeries(shiftId);
  const newUntilDate = addMonths(untilDate, monthCount);
  const overlap =
    variables?.untilDate === newUntilDate ? findShiftOverlap(error) : undefined;

  const retryExtension = useLatestCallback(() => void extendSeries());

  function formatEndDate(addedMonthCount: number): string {
    return formatLocalDate(
      addMonths(untilDate, addedMonthCount),
      "dayMonthYear",
    );
  }

  async function extendSeries(): Promise<void> {
    try {
      await mutateAsync({ untilDate: newUntilDate });
      onClose();
      toast.success(
        t("dashboard.extendSheet.extended", {
          date: formatEndDate(monthCount),
        }),
      );
    } catch (requestError) {
      if (findShiftOverlap(requestError) === undefined) {
        showErrorToast(requestError, retryExtension);
      }
    }
  }

  return (
    <BottomSheet
      title={t("dashboard.extendSheet.title")}
      footer={
        <Button
          label={t("dashboard.extendSheet.confirm")}
          isLoading={isPending}
          onPress={() => void extendSeries()}
        />
      }
      onClose={onClose}
    >
      <Text color="textSecondary">{description}</Text>
      {overlap && <OverlapBanner overlap={overlap} />}
      <View role="radiogroup">
        <ListGroup isOutlined>
          {MONTH_COUNT_OPTIONS.map((count) => (
            <CheckRow
              key={count}
              role="radio"
              title={t("dashboard.extendSheet.monthCount", { count })}
              subtitle={t("dashboard.extendSheet.until", {
                date: formatEndDate(count),
              })}
              isChecked={count === monthCount}
              onPress={() => setMonthCount(count)}
            />
          ))}
        </ListGroup>
      </View>
    </BottomSheet>
  );
}
