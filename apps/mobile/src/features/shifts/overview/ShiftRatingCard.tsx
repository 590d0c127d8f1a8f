import { MAX_LOW_RATING_STARS } from "@tidyshift/domain/rules/low-rating";
import type { ShiftRating } from "@tidyshift/domain/schemas/proof-of-service";
import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { ListGroup } from "../../../ui/ListGroup";
import { SectionHeader } from "../../../ui/SectionHeader";
import { StatusChip } from "../../../ui/StatusChip";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import { RatingStars } from "../../portal/RatingStars";
import { useAcknowledgeRating } from "./overview-queries";

export function ShiftRatingCard({
  shiftId,
  rating,
}: {
  shiftId: string;
  rating: ShiftRating;
}): ReactNode {
  const { t } = useTranslation();
  const acknowledgeAction = useAcknowledgeRating(shiftId);
  const { stars, comment, acknowledgedAt } = rating;

  return (
    <>
      <SectionHeader title={t("shifts.rating")} />
      <ListGroup>
        <View style={styles.card}>
          <View style={styles.starLine}>
            <RatingStars stars={stars} size={22} />
            {acknowledgedAt !== null && (
              <StatusChip
                label={t("shifts.ratingSeen")}
                icon={CheckIcon}
                tone="success"
              />
            )}
          </View>
          {comment !== "" && (
            <Text>{t("attendance.quote", { text: comment })}</Text>
          )}
          {stars <= MAX_LOW_RATING_STARS && acknowledgedAt === null && (
            <Button
              label={t("shifts.acknowledgeRating")}
              icon={CheckIcon}
              variant="neutral"
              size="small"
              isLoading={acknowledgeAction.isPending}
              onPress={acknowledgeAction.run}
            />
          )}
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  starLine: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
