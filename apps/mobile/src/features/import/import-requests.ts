import type { UseQueryResult } from "@tanstack/react-query";
import { MAX_IMPORT_BYTES } from "@tidyshift/domain/limits";
import type {
  ImportKind,
  ImportQuery,
  ImportResult,
  ImportStatus,
} from "@tidyshift/domain/schemas/imports";
import type { Site } from "@tidyshift/domain/schemas/sites";
import {
  rejectAsRequestError,
  TRANSFER_TIMEOUT_MILLISECONDS,
} from "../../api/api-client";
import { ApiError } from "../../api/api-error";
import {
  useCompanyAction,
  useCompanyList,
  useCompanyQuery,
  type CompanyAction,
  type ListQuery,
} from "../../api/company-queries";
import { useShareDocument } from "../../api/useShareDocument";
import { useSession } from "../../auth/auth-context";
import type { Session } from "../../auth/session";
import type { PickedFile } from "../../ports/documents";

export interface ImportUpload extends Pick<
  ImportQuery,
  "columns" | "dateOrder"
> {
  kind: ImportKind;
  file: PickedFile;
}

export async function uploadImport(
  session: Session,
  companyId: string,
  {
    kind,
    file,
    columns,
    dateOrder,
    dryRun,
  }: ImportUpload & { dryRun: boolean },
): Promise<ImportResult> {
  if (file.bytes === null) {
    throw new ApiError(413, {
      code: "payload_too_large",
      message: `${file.name} exceeds ${MAX_IMPORT_BYTES} bytes`,
    });
  }

  const query = new URLSearchParams({
    dryRun: String(dryRun),
    ...(columns && { columns: columns.join(",") }),
    ...(dateOrder && { dateOrder }),
  });
  const response = await session
    .fetch(
      `${session.apiUrl}/v1/companies/${companyId}/imports/${kind}?${query.toString()}`,
      {
        method: "POST",
        headers: { "content-type": "application/octet-stream" },
        body: file.bytes,
        signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MILLISECONDS),
      },
    )
    .catch(rejectAsRequestError);

  const body: unknown = await response.json().catch(() => null);
  if (!response.ok || body === null) {
    throw new ApiError(response.status, body);
  }
  return body as ImportResult;
}

export function useImportStatus(): UseQueryResult<ImportStatus> {
  return useCompanyQuery(["importStatus"], ({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/imports/status", {
      params: { path: { companyId } },
    }),
  );
}

export function useShareTemplate(kind: ImportKind): {
  share: () => void;
  isPending: boolean;
} {
  return useShareDocument(({ api, companyId }) =>
    api.GET("/v1/companies/{companyId}/imports/{kind}/template", {
      params: { path: { companyId, kind } },
      parseAs: "arrayBuffer",
    }),
  );
}

export function useSendDeferredInvites(
  onSent: (result: { sentCount: number }) => void,
): CompanyAction {
  const { transferApi } = useSession();
  return useCompanyAction(
    ({ companyId }) =>
      transferApi.POST("/v1/companies/{companyId}/imports/invites/send", {
        params: { path: { companyId } },
      }),
    onSent,
  );
}

export function useSitesWithoutPin(): ListQuery<Site> {
  return useCompanyList(["sitesWithoutPin"], ({ api, companyId }, cursor) =>
    api.GET("/v1/companies/{companyId}/sites", {
      params: { path: { companyId }, query: { cursor, needsPin: "true" } },
    }),
  );
}
