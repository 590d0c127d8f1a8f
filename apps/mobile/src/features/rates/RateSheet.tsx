import type { Rate } from "@tidyshift/domain/schemas/rates";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { FormTextField } from "../../forms/FormFields";
import { FormSheet } from "../../forms/FormSheet";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Button } from "../../ui/Button";
import { DateRow } from "../../ui/DateRow";
import { IconText } from "../../ui/IconText";
import { inputKinds } from "../../ui/Input";
import { ListGroup } from "../../ui/ListGroup";
import { useToday } from "../../ui/useNow";
import { createTypedRateSchema, type RateChange } from "./rate-change";
import { RateHistory } from "./RateHistory";

export interface RateSheetProps {
  label: string;
  /** Today's rate on the server. */
  savedAmount: string | null;
  history: Rate[];
  /** Null while the rate is unchanged. */
  change: RateChange | null;
  onChange: (change: RateChange | null) => void;
  onClose: () => void;
}

export function RateSheet({
  label,
  savedAmount,
  history,
  change,
  onChange,
  onClose,
}: RateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatNumber } = useFormatters();
  const { currency } = useMembership().company;
  const today = useToday();
  const isFirstRate = history.length === 0;

  const { amount, effectiveFrom } = change ?? {
    amount: savedAmount,
    effectiveFrom: today,
  };
  const form = useZodForm(createTypedRateSchema(locale), {
    amount: amount === null ? "" : formatNumber(Number(amount), 2),
    effectiveFrom,
  });
  const submitForm = useFormSubmit(form, (newChange) => {
    const isUnchanged =
      newChange.amount === savedAmount && newChange.effectiveFrom === today;
    onClose();
    onChange(isUnchanged ? null : newChange);
    return Promise.resolve();
  });

  return (
    <FormSheet
      title={label}
      isDirty={form.formState.isDirty}
      footer={<Button label={t("period.apply")} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="amount"
        label={t("rates.amount", { currency })}
        icon={BanknoteIcon}
        autoFocus={isFirstRate}
        selectTextOnFocus
        onSubmitEditing={isFirstRate ? submitForm : undefined}
        {...inputKinds.amount}
      />
      {!isFirstRate && (
        <ListGroup isOutlined>
          <Controller
            control={form.control}
            name="effectiveFrom"
            render={({ field, fieldState }) => (
              <DateRow
                label={t("rates.appliesFrom")}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
      <IconText icon={InfoIcon}>
        {t(isFirstRate ? "rates.firstRateHint" : "rates.changeHint")}
      </IconText>
      {!isFirstRate && <RateHistory history={history} />}
    </FormSheet>
  );
}
