import {
  IMPORT_FIELDS,
  listTemplateFields,
  type ImportField,
  type ImportKind,
} from "@tidyshift/domain/schemas/imports";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileUpIcon from "lucide-react-native/icons/file-up";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { StickyFooter } from "../../ui/StickyFooter";
import { Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { useShareTemplate } from "./import-requests";

/** Describes the file's columns before one is picked. */
export function FileGuide({
  kind,
  onPickFile,
}: {
  kind: ImportKind;
  onPickFile: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const template = useShareTemplate(kind);
  const { financeAccess } = useMembership();
  const examples: Partial<Record<ImportField, string>> = t("import.examples", {
    returnObjects: true,
  });
  const requiredFields = IMPORT_FIELDS[kind].required;
  const optionalFields = listTemplateFields(kind, financeAccess).filter(
    (field) => !requiredFields.includes(field),
  );

  function renderField(field: ImportField): ReactNode {
    return (
      <ListRow
        key={field}
        title={t(`import.fields.${field}`)}
        value={examples[field]}
      />
    );
  }

  return (
    <>
      <ScreenBody>
        <Text color="textSecondary">{t(`import.kinds.${kind}.guide`)}</Text>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={FileSpreadsheetIcon} />}
            title={t("import.shareTemplate")}
            subtitle={t("import.templateHint")}
            trailing={
              template.isPending ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <Icon icon={ShareIcon} color="primary" />
              )
            }
            variant="action"
            onPress={template.isPending ? undefined : () => template.share()}
          />
        </ListGroup>
        <SectionHeader
          title={t("import.columns")}
          detail={t("import.example")}
        />
        <ListGroup>{requiredFields.map(renderField)}</ListGroup>
        <SectionHeader title={t("common.optional")} />
        <ListGroup>{optionalFields.map(renderField)}</ListGroup>
      </ScreenBody>
      <StickyFooter>
        <Button
          label={t("import.chooseFile")}
          icon={FileUpIcon}
          onPress={onPickFile}
        />
      </StickyFooter>
    </>
  );
}
