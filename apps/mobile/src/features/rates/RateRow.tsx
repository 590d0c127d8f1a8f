import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ValueRow } from "../../ui/FieldRow";
import { ListRow } from "../../ui/ListRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import { RateSheet, type RateSheetProps } from "./RateSheet";

interface RateRowProps extends Omit<RateSheetProps, "onClose"> {
  /** With an icon the row is a ListRow, and otherwise a FieldRow. */
  icon?: LucideIcon;
}

/** A form's price or hourly cost. Render it only for a user with finance access. */
export function RateRow({ icon, ...props }: RateRowProps): ReactNode {
  const { label, savedAmount, change } = props;
  const { t } = useTranslation();
  const { formatMoney, formatLocalDate } = useFormatters();
  const today = useToday();
  const sheet = useDisclosure();

  const amount = change ? change.amount : savedAmount;
  const amountText = amount === null ? t("rates.notSet") : formatMoney(amount);
  const value =
    change && change.effectiveFrom !== today
      ? t("rates.amountFrom", {
          amount: amountText,
          date: formatLocalDate(change.effectiveFrom, "dayMonth"),
        })
      : amountText;

  return (
    <>
      {icon ? (
        <ListRow icon={icon} title={label} value={value} onPress={sheet.open} />
      ) : (
        <ValueRow label={label} value={value} onPress={sheet.open} />
      )}
      {sheet.isOpen && <RateSheet {...props} onClose={sheet.close} />}
    </>
  );
}
