import {
  listTemplateFields,
  type ImportField,
  type ImportKind,
} from "@tidyshift/domain/schemas/imports";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import type { RequestContext } from "../../http/context";
import type { DownloadFile } from "../../http/file-response";
import { createSheet, type SheetColumn } from "../../rendering/spreadsheet";
import { renderXlsx } from "../../rendering/spreadsheet-xlsx";

/** The example is on a second sheet, so that it is not imported with the user's rows. */
export async function buildImportTemplate(
  { user, actor }: Pick<RequestContext, "user" | "actor">,
  kind: ImportKind,
): Promise<DownloadFile> {
  const messages = appMessages[user.language].import;
  const { title } = messages.kinds[kind];
  const columns = listTemplateFields(kind, actor.financeAccess).map(
    (field): SheetColumn<Partial<Record<ImportField, string>>> => ({
      title: messages.fields[field],
      type: "text",
      getValue: (examples) => examples[field],
    }),
  );

  return {
    baseName: `Tidyshift ${title}`,
    format: "xlsx",
    content: await renderXlsx([
      createSheet<typeof messages.examples>(title, [], columns),
      createSheet(messages.example, [messages.examples], columns),
    ]),
  };
}
