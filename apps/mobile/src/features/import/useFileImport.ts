import { useMutation, useQueryClient } from "@tanstack/react-query";
import { MAX_IMPORT_BYTES } from "@tidyshift/domain/limits";
import type {
  ImportKind,
  ImportResult,
} from "@tidyshift/domain/schemas/imports";
import { reloadChangedData } from "../../api/reload-changed-data";
import { useErrorToast } from "../../api/useErrorToast";
import { useSession } from "../../auth/auth-context";
import { useMembership } from "../../auth/membership-context";
import { usePorts } from "../../ports/ports";
import { useExclusiveAction } from "../../ui/useExclusiveAction";
import { useLatestCallback } from "../../useLatestCallback";
import { uploadImport, type ImportUpload } from "./import-requests";

export interface FileImport {
  /** Undefined until a file is picked. */
  fileName: string | undefined;
  /** Undefined while the file is being checked, and if that failed. */
  preview: ImportResult | undefined;
  previewError: Error | null;
  isSaving: boolean;
  pickFile: () => void;
  /** Checks the same file again. */
  refreshPreview: (
    options?: Pick<ImportUpload, "columns" | "dateOrder">,
  ) => void;
  saveImport: () => void;
}

export function useFileImport(
  kind: ImportKind,
  onSaved: (result: ImportResult) => void,
): FileImport {
  const { documents } = usePorts();
  const session = useSession();
  const { companyId } = useMembership();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const previewMutation = useMutation({
    mutationFn: (upload: ImportUpload) =>
      uploadImport(session, companyId, { ...upload, dryRun: true }),
  });
  const saveMutation = useMutation({
    mutationFn: (upload: ImportUpload) =>
      uploadImport(session, companyId, { ...upload, dryRun: false }),
    onSuccess: () => void reloadChangedData(queryClient),
  });
  const upload = previewMutation.variables;

  const filePicker = useExclusiveAction(async () => {
    try {
      const file = await documents.pick(MAX_IMPORT_BYTES);
      if (file) {
        previewMutation.mutate({ kind, file });
      }
    } catch (error) {
      showErrorToast(error);
    }
  });

  const refreshPreview: FileImport["refreshPreview"] = (options) => {
    if (upload) {
      previewMutation.mutate({ ...upload, ...options });
    }
  };

  const retryImport = useLatestCallback(saveImport);

  function saveImport(): void {
    if (upload) {
      saveMutation.mutate(upload, {
        // An edit by someone else can cause an error that the preview did not have.
        onSuccess: (result) =>
          result.isApplied ? onSaved(result) : refreshPreview(),
        onError: (error) => showErrorToast(error, retryImport),
      });
    }
  }

  return {
    fileName: upload?.file.name,
    preview: previewMutation.data,
    previewError: previewMutation.error,
    isSaving: saveMutation.isPending,
    pickFile: filePicker.run,
    refreshPreview,
    saveImport,
  };
}
