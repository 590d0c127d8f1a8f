import type { DocumentFormat } from "@tidyshift/domain/schemas/reports";
import type { ReactNode } from "react";
import { ExportAction, type ExportActionProps } from "./ExportAction";
import { FormatList } from "./FormatList";

/** A header action that offers PDF and XLSX. */
export function DocumentExport(
  props: ExportActionProps<DocumentFormat>,
): ReactNode {
  return (
    <ExportAction {...props}>
      {(exportFile) => (
        <FormatList formats={["pdf", "xlsx"]} onSelect={exportFile} />
      )}
    </ExportAction>
  );
}
