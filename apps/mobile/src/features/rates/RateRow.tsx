import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ValueRow } from "../../ui/FieldRow";
import { ListRow } from "../../ui/ListRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import { findNextRate, type RateChange } from "./rate-change";
import { RateSheet, type RateSheetProps } from "./RateSheet";

interface RateRowProps extends Omit<RateSheetProps, "onClose"> {
  /** With an icon the row is a ListRow, and otherwise a FieldRow. */
  icon?: LucideIcon;
}

/** A form's price or hourly cost. Render it only for a user with finance access. */
export function RateRow({ icon, ...props }: RateRowProps): ReactNode {
  const { label, savedAmount, history, change } = props;
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney, formatLocalDate } = useFormatters();
  const today = useToday();
  const sheet = useDisclosure();

  const notSet = t("rates.notSet");

  function describeDatedRate(
    { amount, effectiveFrom }: RateChange,
    formatAmount: (amount: string) => string,
  ): string {
    return t("rates.amountFrom", {
      amount: amount === null ? notSet : formatAmount(amount),
      date: formatLocalDate(effectiveFrom, "dayMonth"),
    });
  }

  /** Undefined if no rate is set or planned. */
  function describeRate(): string | undefined {
    if (change && change.effectiveFrom !== today) {
      return describeDatedRate(change, formatMoney);
    }
    const amount = change ? change.amount : savedAmount;
    const nextRate = findNextRate(history, today);
    if (nextRate) {
      return `${amount === null ? notSet : formatShortMoney(amount)} → ${describeDatedRate(nextRate, formatShortMoney)}`;
    }
    return amount === null ? undefined : formatMoney(amount);
  }

  const value = describeRate();
  return (
    <>
      {icon ? (
        <ListRow
          icon={icon}
          title={label}
          value={value ?? notSet}
          onPress={sheet.open}
        />
      ) : (
        <ValueRow
          label={label}
          value={value}
          placeholder={notSet}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <RateSheet {...props} onClose={sheet.close} />}
    </>
  );
}
