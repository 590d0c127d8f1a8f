import { MAX_SITE_PHOTOS } from "@tidyshift/domain/limits";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import ImagePlusIcon from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../forms/FormFields";
import { usePorts } from "../../ports/ports";
import { Banner } from "../../ui/Banner";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { FieldError } from "../../ui/FieldError";
import { SectionHeader } from "../../ui/SectionHeader";
import { useDisclosure } from "../../ui/useDisclosure";
import { PhotoGrid } from "../photos/PhotoGrid";
import type { SiteForm } from "./site-form-schema";
import { SiteDetailRow } from "./SiteDetailRow";
import type { SitePhotoPicker } from "./useSitePhotoPicker";

export function InstructionsRow({
  form: { control },
  photoPicker,
}: {
  form: SiteForm;
  photoPicker: SitePhotoPicker;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = usePorts();
  const instructions = useWatch({ control, name: "instructions" });
  const { field: photoIds } = useController({ control, name: "photoIds" });
  const { errors } = useFormState({ control });
  const sheet = useDisclosure();
  const photoCount = photoIds.value.length;
  const addAction = {
    label: t("sites.photos.add"),
    icon: ImagePlusIcon,
    onPress: photoPicker.pickPhotos,
  };

  return (
    <>
      <SiteDetailRow
        icon={ClipboardListIcon}
        title={t("sites.instructions")}
        summary={
          photoCount > 0
            ? t("sites.photos.count", { count: photoCount })
            : instructions
        }
        error={errors.instructions?.message ?? errors.photoIds?.message}
        onPress={sheet.open}
      />
      {/* On iOS the sheet would cover the system's photo picker. */}
      {sheet.isOpen && photoPicker.status !== "picking" && (
        <BottomSheet
          title={t("sites.instructions")}
          footer={<Button label={t("common.done")} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <FormTextField
            control={control}
            name="instructions"
            label={t("sites.instructions")}
            isLabelHidden
            placeholder={t("sites.instructionsPlaceholder")}
            multiline
          />
          <SectionHeader
            variant="label"
            title={t("sites.photos.title")}
            detail={`${photoCount} / ${MAX_SITE_PHOTOS}`}
          />
          {photoPicker.status === "denied" && (
            <Banner
              tone="warning"
              icon={ImageOffIcon}
              title={t("sites.photos.deniedTitle")}
              message={t("sites.photos.deniedMessage")}
              action={{
                label: t("location.openSettings"),
                onPress: () => void links.openSettings(),
              }}
            />
          )}
          {photoPicker.status === "failed" && (
            <FieldError message={t("sites.photos.failed")} />
          )}
          <PhotoGrid
            photoIds={photoIds.value}
            onRemove={(photoId) =>
              photoIds.onChange(photoIds.value.filter((id) => id !== photoId))
            }
            addAction={photoCount < MAX_SITE_PHOTOS ? addAction : undefined}
          />
        </BottomSheet>
      )}
    </>
  );
}
