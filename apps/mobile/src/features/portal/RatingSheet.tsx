import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import { rateVisitSchema } from "@tidyshift/domain/schemas/proof-of-service";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { FormTextField } from "../../forms/FormFields";
import { FormSheet } from "../../forms/FormSheet";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { useRateVisit } from "./portal-queries";
import { RatingInput } from "./RatingStars";

interface RatingSheetProps {
  visit: PortalVisit;
  initialStars: number;
  onClose: () => void;
}

export function RatingSheet({
  visit,
  initialStars,
  onClose,
}: RatingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const rateVisit = useRateVisit(visit.id);
  const form = useZodForm(rateVisitSchema, {
    stars: initialStars,
    comment: visit.rating?.comment ?? "",
  });
  const { field: stars } = useController({
    control: form.control,
    name: "stars",
  });
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async (rating) => {
    await rateVisit.mutateAsync(rating);
    haptics.play("success");
    toast.success(t("portal.rating.sent"));
    onClose();
  });

  return (
    <FormSheet
      title={t("portal.rating.question")}
      isDirty={isDirty}
      footer={
        <Button
          label={t("portal.rating.send")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <RatingInput stars={stars.value} onChange={stars.onChange} />
      <FormTextField
        control={form.control}
        name="comment"
        label={t("portal.rating.comment")}
        placeholder={t("common.optional")}
        multiline
      />
      <IconText icon={LockIcon}>{t("portal.rating.audience")}</IconText>
    </FormSheet>
  );
}
