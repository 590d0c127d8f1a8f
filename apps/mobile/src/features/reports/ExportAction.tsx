import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../ui/BottomSheet";
import { Text } from "../../ui/Text";
import { useDisclosure } from "../../ui/useDisclosure";
import { ExportButton } from "./ExportButton";

export interface DocumentSharing<File> {
  share: (file: File) => void;
  isPending: boolean;
}

export interface ExportActionProps<File> {
  /** Says what the file will contain. */
  description: string;
  sharing: DocumentSharing<File>;
}

/** A header action that opens a sheet. `children` renders the files to choose from. */
export function ExportAction<File>({
  description,
  sharing,
  children,
}: ExportActionProps<File> & {
  children: (exportFile: (file: File) => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function exportFile(file: File): void {
    sheet.close();
    sharing.share(file);
  }

  return (
    <>
      <ExportButton isPending={sharing.isPending} onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet title={t("reports.export")} onClose={sheet.close}>
          <Text color="textSecondary">{description}</Text>
          {children(exportFile)}
        </BottomSheet>
      )}
    </>
  );
}
