import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import FileTextIcon from "lucide-react-native/icons/file-text";
import TableIcon from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";

const FORMAT_ICONS = {
  pdf: FileTextIcon,
  xlsx: FileSpreadsheetIcon,
  csv: TableIcon,
};

/** The file formats of an export sheet. */
export function FormatList<Format extends keyof typeof FORMAT_ICONS>({
  formats,
  onSelect,
}: {
  formats: Format[];
  onSelect: (format: Format) => void;
}): ReactNode {
  return (
    <ListGroup inset="avatar" isOutlined>
      {formats.map((format) => (
        <FormatRow
          key={format}
          format={format}
          onPress={() => onSelect(format)}
        />
      ))}
    </ListGroup>
  );
}

function FormatRow({
  format,
  onPress,
}: {
  format: keyof typeof FORMAT_ICONS;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      variant="action"
      leading={<IconTile icon={FORMAT_ICONS[format]} />}
      title={t(`reports.formats.${format}`)}
      subtitle={t(`reports.formatHints.${format}`)}
      onPress={onPress}
    />
  );
}
