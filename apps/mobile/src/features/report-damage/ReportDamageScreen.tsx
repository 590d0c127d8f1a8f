import { MAX_DAMAGE_PHOTOS } from "@tidyshift/domain/limits";
import { createDamageReportSchema } from "@tidyshift/domain/schemas/damage-reports";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import CameraIcon from "lucide-react-native/icons/camera";
import EyeIcon from "lucide-react-native/icons/eye";
import SendIcon from "lucide-react-native/icons/send";
import { useState, type ReactNode } from "react";
import { Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { FormTextField } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import type { ScreenProps } from "../../navigation/routes";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { FieldError } from "../../ui/FieldError";
import { IconText } from "../../ui/IconText";
import { SectionHeader } from "../../ui/SectionHeader";
import { useDisclosure } from "../../ui/useDisclosure";
import {
  useDeviceLocation,
  useWatchedPosition,
} from "../location/DeviceLocationProvider";
import { OwnShiftLoader } from "../my-shift/OwnShiftLoader";
import { CameraLayer } from "../photos/CameraLayer";
import { PhotoGrid } from "../photos/PhotoGrid";
import { DamageStampCard } from "./DamageStampCard";
import { SeverityPicker } from "./SeverityPicker";

const formSchema = createDamageReportSchema.pick({
  photoIds: true,
  description: true,
  severity: true,
});

export function ReportDamageScreen({
  route,
}: ScreenProps<"ReportDamage">): ReactNode {
  return (
    <OwnShiftLoader shiftId={route.params.shiftId}>
      {(shift) => <DamageForm shift={shift} />}
    </OwnShiftLoader>
  );
}

function DamageForm({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { clock, haptics } = usePorts();
  const { getPosition } = useDeviceLocation();
  const watchedPosition = useWatchedPosition(true);
  const queueEvent = useQueueEvent(shift);
  const camera = useDisclosure();
  const [isQueued, setIsQueued] = useState(false);
  const form = useZodForm(formSchema, {
    photoIds: [],
    description: "",
    severity: "medium",
  });
  const {
    control,
    formState: { isDirty, isSubmitting, errors },
  } = form;
  const {
    field: { value: photoIds, onChange: setPhotoIds },
  } = useController({ control, name: "photoIds" });

  const submitForm = useFormSubmit(form, async (values) => {
    const tappedAt = clock.now();
    if (
      await queueEvent(
        {
          type: "damageReport",
          ...values,
          position: await getPosition(),
        },
        tappedAt,
      )
    ) {
      haptics.play("success");
      toast.success(t("reportDamage.saved"));
      setIsQueued(true);
    }
  });

  return (
    <FormScreen
      title={t("reportDamage.title")}
      isDirty={isDirty}
      isDone={isQueued}
      footer={
        <Button
          label={t("reportDamage.send")}
          icon={SendIcon}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SectionHeader
        variant="label"
        title={t("reportDamage.photos")}
        detail={t("myShift.countOf", {
          number: photoIds.length,
          total: MAX_DAMAGE_PHOTOS,
        })}
      />
      <PhotoGrid
        photoIds={photoIds}
        onRemove={(removedId) =>
          setPhotoIds(photoIds.filter((photoId) => photoId !== removedId))
        }
        addAction={
          photoIds.length < MAX_DAMAGE_PHOTOS
            ? {
                label: t("camera.takePhoto"),
                icon: CameraIcon,
                onPress: camera.open,
              }
            : undefined
        }
      />
      <FieldError
        message={errors.photoIds && t("reportDamage.photoRequired")}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("reportDamage.description")}
        placeholder={t("reportDamage.descriptionPlaceholder")}
        multiline
      />
      <SectionHeader variant="label" title={t("reportDamage.severity")} />
      <Controller
        control={control}
        name="severity"
        render={({ field }) => (
          <SeverityPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <SectionHeader variant="label" title={t("reportDamage.automatic")} />
      <DamageStampCard site={shift.site} position={watchedPosition} />
      <IconText icon={EyeIcon}>{t("reportDamage.visibility")}</IconText>
      {camera.isOpen && (
        <CameraLayer
          onPhoto={(photoId) => setPhotoIds([...photoIds, photoId])}
          onClose={camera.close}
        />
      )}
    </FormScreen>
  );
}
