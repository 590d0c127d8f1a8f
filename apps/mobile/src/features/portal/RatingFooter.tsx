import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import { rateVisitSchema } from "@tidyshift/domain/schemas/proof-of-service";
import LockIcon from "lucide-react-native/icons/lock";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { FormTextField } from "../../forms/FormFields";
import { FormSheet } from "../../forms/FormSheet";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { StickyFooter } from "../../ui/StickyFooter";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { spacing } from "../../ui/tokens";
import { useRateVisit } from "./portal-queries";
import { RatingInput } from "./RatingStars";

/** Shows the client's rating of a visit. Choosing a star opens the sheet that sends it. */
export function RatingFooter({ visit }: { visit: PortalVisit }): ReactNode {
  const { t } = useTranslation();
  const [chosenStars, setChosenStars] = useState<number | null>(null);
  const { rating } = visit;

  return (
    <StickyFooter>
      <View style={styles.line}>
        <Text variant="label">
          {t(rating ? "portal.rating.current" : "portal.rating.question")}
        </Text>
        <RatingInput stars={rating?.stars ?? 0} onChange={setChosenStars} />
      </View>
      {rating && (
        <View style={styles.line}>
          <Text
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={2}
            style={styles.comment}
          >
            {rating.comment === ""
              ? t("portal.rating.noComment")
              : rating.comment}
          </Text>
          <TextLink
            label={t("portal.rating.edit")}
            onPress={() => setChosenStars(rating.stars)}
          />
        </View>
      )}
      {chosenStars !== null && (
        <RatingSheet
          visit={visit}
          initialStars={chosenStars}
          onClose={() => setChosenStars(null)}
        />
      )}
    </StickyFooter>
  );
}

interface RatingSheetProps {
  visit: PortalVisit;
  initialStars: number;
  onClose: () => void;
}

function RatingSheet({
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

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  comment: { flex: 1 },
});
