import {
  importFileErrorSchema,
  type ImportKind,
} from "@tidyshift/domain/schemas/imports";
import type { TFunction } from "i18next";
import FileUpIcon from "lucide-react-native/icons/file-up";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import {
  ApiError,
  describeError,
  hasErrorCode,
  isPermanentRejection,
  NetworkError,
} from "../../api/api-error";
import type { ScreenProps } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { Skeleton, SkeletonList } from "../../ui/Skeleton";
import { FileGuide } from "./FileGuide";
import { ImportPreview } from "./ImportPreview";
import { useFileImport, type FileImport } from "./useFileImport";

function describePreviewError(t: TFunction, error: Error): string {
  if (hasErrorCode(error, "payload_too_large")) {
    return t("import.fileErrors.too_large");
  }
  const fileError =
    error instanceof ApiError
      ? importFileErrorSchema.safeParse(error.details).data
      : undefined;
  return fileError
    ? t(`import.fileErrors.${fileError.reason}`, { row: fileError.row })
    : describeError(t, error);
}

function ImportStep({
  kind,
  fileImport,
}: {
  kind: ImportKind;
  fileImport: FileImport;
}): ReactNode {
  const { t } = useTranslation();
  const { fileName, preview, previewError, pickFile, refreshPreview } =
    fileImport;

  if (fileName === undefined) {
    return <FileGuide kind={kind} onPickFile={pickFile} />;
  }
  if (preview) {
    return (
      <ImportPreview
        kind={kind}
        fileName={fileName}
        preview={preview}
        fileImport={fileImport}
      />
    );
  }
  if (previewError === null) {
    return (
      <Skeleton>
        <SkeletonList />
      </Skeleton>
    );
  }
  return (
    <ScreenBody>
      <EmptyState
        illustration={
          previewError instanceof NetworkError ? "offline" : "noResults"
        }
        title={t("import.fileErrorTitle", { fileName })}
        message={describePreviewError(t, previewError)}
        action={
          isPermanentRejection(previewError)
            ? {
                label: t("import.chooseAnotherFile"),
                icon: FileUpIcon,
                onPress: pickFile,
              }
            : {
                label: t("common.retry"),
                icon: RefreshCwIcon,
                onPress: () => refreshPreview(),
              }
        }
      />
    </ScreenBody>
  );
}

export function ImportFileScreen({
  navigation,
  route,
}: ScreenProps<"ImportFile">): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const { kind } = route.params;
  const fileImport = useFileImport(kind, ({ createdCount, updatedCount }) => {
    haptics.play("success");
    toast.success(t("import.saved", { count: createdCount + updatedCount }));
    navigation.goBack();
  });

  return (
    <Screen>
      <NavBar
        title={t(`import.kinds.${kind}.title`)}
        onBack={() => navigation.goBack()}
      />
      <ImportStep kind={kind} fileImport={fileImport} />
    </Screen>
  );
}
