import {
  IMPORT_FIELDS,
  isFinanceField,
  listImportFields,
  type ImportColumn,
  type ImportField,
  type ImportKind,
} from "@tidyshift/domain/schemas/imports";
import LockIcon from "lucide-react-native/icons/lock";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { OptionSheet } from "../../ui/OptionSheet";
import { PageIntro } from "../../ui/PageIntro";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { describeColumn } from "./describe-column";

const NO_COLUMN_INDEX = -1;

interface ColumnMappingProps {
  kind: ImportKind;
  columns: ImportColumn[];
  /** Receives the field of each column, or null for an ignored one. */
  onSubmit: (columnFields: (ImportField | null)[]) => void;
  onPickFile: () => void;
}

/** Leaves out a field that several columns claim, so that the user decides between them. */
function getInitialMapping(
  columns: ImportColumn[],
  fields: ImportField[],
): (ImportField | null)[] {
  const uniqueFields = fields.filter(
    (field) => columns.filter((column) => column.field === field).length === 1,
  );
  return columns.map(
    (column) => uniqueFields.find((field) => field === column.field) ?? null,
  );
}

export function ColumnMapping({
  kind,
  columns,
  onSubmit,
  onPickFile,
}: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const { financeAccess } = useMembership();
  const fields = listImportFields(kind).filter(
    (field) => financeAccess || !isFinanceField(field),
  );
  const [columnFields, setColumnFields] = useState(() =>
    getInitialMapping(columns, fields),
  );
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const missingFields = IMPORT_FIELDS[kind].required.filter(
    (field) => !columnFields.includes(field),
  );
  const forbiddenColumn = columns.find(
    ({ field }) => field !== null && !fields.includes(field),
  );
  const columnOptions = columns.map(({ header, sample }, index) => ({
    value: index,
    label: describeColumn(t, header, index),
    description: sample || undefined,
  }));

  function assignColumn(columnIndex: number): void {
    const otherFields = columnFields.map((field) =>
      field === editedField ? null : field,
    );
    setColumnFields(
      otherFields.map((field, index) =>
        index === columnIndex ? editedField : field,
      ),
    );
  }

  function describeFieldError(field: ImportField): string | undefined {
    if (
      !columnFields.includes(field) &&
      columns.filter((column) => column.field === field).length > 1
    ) {
      return t("import.errors.duplicate_column");
    }
    return missingFields.includes(field)
      ? t("import.errors.missing_column")
      : undefined;
  }

  return (
    <>
      <ScreenBody>
        <PageIntro title={t("import.mappingTitle")}>
          {t("import.mappingIntro")}
        </PageIntro>
        {forbiddenColumn && (
          <Banner
            tone="warning"
            icon={LockIcon}
            title={t("import.ignoredColumns", {
              columns: forbiddenColumn.header,
            })}
            message={t("errors.finance_access_required")}
          />
        )}
        <ListGroup>
          {fields.map((field) => (
            <ValueRow
              key={field}
              label={t(`import.fields.${field}`)}
              value={columnOptions[columnFields.indexOf(field)]?.label}
              placeholder={
                missingFields.includes(field) ? undefined : t("import.noColumn")
              }
              error={describeFieldError(field)}
              onPress={() => setEditedField(field)}
            />
          ))}
        </ListGroup>
        <Button
          variant="text"
          label={t("import.chooseAnotherFile")}
          onPress={onPickFile}
        />
      </ScreenBody>
      <StickyFooter>
        <Button
          label={t("import.showPreview")}
          isDisabled={missingFields.length > 0}
          onPress={() => onSubmit(columnFields)}
        />
      </StickyFooter>
      {editedField && (
        <OptionSheet
          title={t(`import.fields.${editedField}`)}
          options={[
            ...columnOptions,
            { value: NO_COLUMN_INDEX, label: t("import.noColumn") },
          ]}
          value={columnFields.indexOf(editedField)}
          onChange={assignColumn}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
