import type { ImportError } from "@tidyshift/domain/schemas/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { describeColumn } from "./describe-column";

export function PreviewErrorRow({ error }: { error: ImportError }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const { row, column, columnIndex, code, value, otherRow, date } = error;
  const location = [t("import.rowNumber", { row })];
  if (column !== null && columnIndex !== null) {
    location.push(describeColumn(t, column, columnIndex));
  }

  function describeCause(): string {
    switch (code) {
      case "required":
      case "invalid_phone":
      case "invalid_amount":
      case "ambiguous_amount":
      case "end_before_start":
      case "range_too_long":
        return t(`validation.${code}`);
      case "invalid_email":
        return t("validation.invalidEmail");
      case "finance_access_required":
      case "email_in_use":
      case "site_archived":
      case "member_inactive":
        return t(`errors.${code}`);
      case "shift_overlap":
        return t(
          otherRow === undefined
            ? "import.errors.shift_overlap"
            : "import.errors.row_overlap",
          {
            otherRow,
            date: date && formatLocalDate(date, "dayMonthYear"),
          },
        );
      default:
        return t(`import.errors.${code}`, {
          otherRow,
          defaultValue: t("validation.invalid"),
        });
    }
  }

  return (
    <View accessible style={styles.row}>
      <Text variant="captionStrong" color="danger">
        {location.join(" · ")}
      </Text>
      {value !== "" && <Text variant="headline">{value}</Text>}
      <Text variant="bodySmall" color="textSecondary">
        {describeCause()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
