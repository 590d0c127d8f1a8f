import type {
  DateOrder,
  ImportResult,
} from "@tidyshift/domain/schemas/imports";
import CheckIcon from "lucide-react-native/icons/check";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import TableIcon from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { BrandPanel } from "../../ui/BrandPanel";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { describeColumn } from "./describe-column";

const COUNT_KEYS = ["createdCount", "updatedCount", "unchangedCount"] as const;

interface PreviewHeaderProps {
  fileName: string;
  preview: ImportResult;
  onPickFile: (() => void) | undefined;
  onEditColumns: (() => void) | undefined;
  onSelectDateOrder: (dateOrder: DateOrder) => void;
}

function PreviewCounts({ preview }: { preview: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const missingPinCount = preview.rows.filter(
    ({ needsPin }) => needsPin,
  ).length;

  return (
    <>
      <BrandPanel style={styles.counts}>
        {COUNT_KEYS.map((key) => (
          <View key={key} accessible style={styles.count}>
            <Text
              variant="title1"
              color={preview[key] > 0 ? "accent" : "onBrand"}
              isTabular
            >
              {formatNumber(preview[key])}
            </Text>
            <Text variant="caption" color="onBrandSecondary">
              {t(`import.${key}`)}
            </Text>
          </View>
        ))}
      </BrandPanel>
      {preview.unchangedCount === preview.rows.length && (
        <Banner tone="success" icon={CheckIcon} title={t("import.upToDate")} />
      )}
      {missingPinCount > 0 && (
        <Banner
          tone="warning"
          icon={MapPinOffIcon}
          title={t("import.missingPins", { count: missingPinCount })}
          message={t("import.missingPinsPreview")}
        />
      )}
    </>
  );
}

function ErrorSummary({
  preview: { errors, errorCount },
  onSelectDateOrder,
}: Pick<PreviewHeaderProps, "preview" | "onSelectDateOrder">): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={t("import.errorCount", { count: errorCount })}
        message={t("import.errorsHint")}
      />
      {errors.some(({ code }) => code === "ambiguous_date") && (
        <>
          <SectionHeader title={t("import.dateOrderTitle")} />
          <ListGroup>
            <ListRow
              title={t("import.dayFirst")}
              value="31/12"
              onPress={() => onSelectDateOrder("dayFirst")}
            />
            <ListRow
              title={t("import.monthFirst")}
              value="12/31"
              onPress={() => onSelectDateOrder("monthFirst")}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}

export function PreviewHeader({
  fileName,
  preview,
  onPickFile,
  onEditColumns,
  onSelectDateOrder,
}: PreviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  const ignoredColumnNames = preview.columns.flatMap(
    ({ header, sample, field }, index) =>
      field === null && sample !== "" ? describeColumn(t, header, index) : [],
  );

  return (
    <View style={styles.header}>
      <ListGroup inset="avatar">
        <ListRow
          leading={<IconTile icon={FileSpreadsheetIcon} />}
          title={[fileName, preview.sheetName].filter(Boolean).join(" · ")}
          subtitle={t("import.changeFile")}
          onPress={onPickFile}
        />
        <ListRow
          leading={
            <IconTile
              icon={TableIcon}
              tone={ignoredColumnNames.length > 0 ? "warning" : "success"}
            />
          }
          title={t("import.columns")}
          subtitle={
            ignoredColumnNames.length > 0
              ? t("import.ignoredColumns", {
                  columns: ignoredColumnNames.join(", "),
                })
              : t("import.allColumnsUsed")
          }
          onPress={onEditColumns}
        />
      </ListGroup>
      {preview.errorCount > 0 ? (
        <ErrorSummary preview={preview} onSelectDateOrder={onSelectDateOrder} />
      ) : (
        <PreviewCounts preview={preview} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  count: { flexGrow: 1 },
});
