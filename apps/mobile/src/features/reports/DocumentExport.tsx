import type { DocumentFormat } from "@tidyshift/domain/schemas/reports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../ui/BottomSheet";
import { Text } from "../../ui/Text";
import { useDisclosure } from "../../ui/useDisclosure";
import { ExportButton } from "./ExportButton";
import { FormatList } from "./FormatList";

export interface DocumentSharing<Variables> {
  share: (variables: Variables) => void;
  isPending: boolean;
}

interface DocumentExportProps {
  /** Says what the file will contain. */
  description: string;
  sharing: DocumentSharing<DocumentFormat>;
}

/** A header action that offers PDF and XLSX. */
export function DocumentExport({
  description,
  sharing,
}: DocumentExportProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function exportDocument(format: DocumentFormat): void {
    sheet.close();
    sharing.share(format);
  }

  return (
    <>
      <ExportButton isPending={sharing.isPending} onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet title={t("reports.export")} onClose={sheet.close}>
          <Text color="textSecondary">{description}</Text>
          <FormatList formats={["pdf", "xlsx"]} onSelect={exportDocument} />
        </BottomSheet>
      )}
    </>
  );
}
