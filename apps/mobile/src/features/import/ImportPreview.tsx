import { FlashList } from "@shopify/flash-list";
import type {
  ImportError,
  ImportErrorCode,
  ImportKind,
  ImportResult,
  ImportRow,
} from "@tidyshift/domain/schemas/imports";
import FileUpIcon from "lucide-react-native/icons/file-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { ListGroupCell } from "../../ui/ListGroup";
import { StickyFooter } from "../../ui/StickyFooter";
import { spacing } from "../../ui/tokens";
import { ColumnMapping } from "./ColumnMapping";
import { PreviewErrorRow } from "./PreviewErrorRow";
import { PreviewHeader } from "./PreviewHeader";
import { PreviewRow } from "./PreviewRow";
import type { FileImport } from "./useFileImport";

const COLUMN_ERROR_CODES: ImportErrorCode[] = [
  "missing_column",
  "duplicate_column",
  "finance_access_required",
];

const ACTION_ORDER = ["update", "create", "unchanged"] as const;

interface ImportPreviewProps {
  kind: ImportKind;
  fileName: string;
  preview: ImportResult;
  fileImport: FileImport;
}

/** Lists the errors if there are any, and otherwise what each row will do. */
export function ImportPreview({
  kind,
  fileName,
  preview,
  fileImport,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { errors, rows, columns, createdCount, updatedCount } = preview;
  const { isSaving, pickFile, refreshPreview, saveImport } = fileImport;
  const [isMapping, setIsMapping] = useState(false);

  if (
    isMapping ||
    errors.some(({ code }) => COLUMN_ERROR_CODES.includes(code))
  ) {
    return (
      <ColumnMapping
        kind={kind}
        columns={columns}
        onSubmit={(fields) => refreshPreview({ columns: fields })}
        onPickFile={pickFile}
      />
    );
  }

  const changeCount = createdCount + updatedCount;
  const items: (ImportError | ImportRow)[] =
    errors.length > 0
      ? errors
      : ACTION_ORDER.flatMap((action) =>
          rows.filter((row) => row.action === action),
        );

  return (
    <>
      <FlashList
        data={items}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <PreviewHeader
            fileName={fileName}
            preview={preview}
            onPickFile={isSaving ? undefined : pickFile}
            onEditColumns={isSaving ? undefined : () => setIsMapping(true)}
            onSelectDateOrder={(dateOrder) => refreshPreview({ dateOrder })}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupCell
            isFirst={index === 0}
            isLast={index === items.length - 1}
          >
            {"code" in item ? (
              <PreviewErrorRow error={item} />
            ) : (
              <PreviewRow row={item} />
            )}
          </ListGroupCell>
        )}
      />
      <StickyFooter>
        {errors.length === 0 && changeCount > 0 ? (
          <Button
            label={t("import.save", { count: changeCount })}
            isLoading={isSaving}
            onPress={saveImport}
          />
        ) : (
          <Button
            label={t("import.chooseAnotherFile")}
            icon={FileUpIcon}
            onPress={pickFile}
          />
        )}
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.sm },
});
