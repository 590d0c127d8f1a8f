import { useMutation } from "@tanstack/react-query";
import { useSession } from "../auth/auth-context";
import { useMembership } from "../auth/membership-context";
import { usePorts } from "../ports/ports";
import { readFileResponse, type ApiResult } from "./api-client";
import type { CompanyApi } from "./company-queries";
import { useErrorToast } from "./useErrorToast";

function readFileName(response: Response): string {
  const encodedName = /filename\*=UTF-8''([^;]+)/.exec(
    response.headers.get("content-disposition") ?? "",
  )?.[1];
  return decodeURIComponent(encodedName ?? "Tidyshift");
}

/** Downloads a file and opens the share sheet. `request` must pass `parseAs: "arrayBuffer"`. */
export function useShareDocument<Variables = void>(
  request: (
    companyApi: CompanyApi,
    variables: Variables,
  ) => Promise<ApiResult<ArrayBuffer>>,
): { share: (variables: Variables) => void; isPending: boolean } {
  const { documents } = usePorts();
  const { transferApi } = useSession();
  const { companyId } = useMembership();
  const showErrorToast = useErrorToast();

  const { mutate, isPending } = useMutation({
    async mutationFn(variables: Variables) {
      const download = request({ api: transferApi, companyId }, variables);
      const bytes = await readFileResponse(download);
      const { response } = await download;
      const mimeType =
        response.headers.get("content-type")?.split(";")[0] ??
        "application/octet-stream";
      await documents.share({ name: readFileName(response), mimeType, bytes });
    },
  });

  function shareDocument(variables: Variables): void {
    mutate(variables, {
      onError: (error) => showErrorToast(error, () => shareDocument(variables)),
    });
  }
  return { share: shareDocument, isPending };
}
