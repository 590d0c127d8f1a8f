import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StickyFooter } from "../../ui/StickyFooter";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { spacing } from "../../ui/tokens";
import { RatingSheet } from "./RatingSheet";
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
