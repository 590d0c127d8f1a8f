import type { PortalVisit } from "@tidyshift/domain/schemas/portal";
import { formatDuration } from "@tidyshift/locales/formatters";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { BrandPanel } from "../../ui/BrandPanel";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { radii, spacing } from "../../ui/tokens";
import { Photo } from "../photos/Photo";
import { useVisitText } from "./useVisitText";

const PHOTO_COLUMN_COUNT = 3;

export function LastVisitCard({ visit }: { visit: PortalVisit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatList } = useFormatters();
  const { describeLastVisit } = useVisitText();
  const { checklist, finishPhotoIds, damageReportCount } = visit;
  const facts = [
    formatList(visit.cleanerFirstNames),
    checklist.length > 0
      ? t("portal.visits.taskCount", {
          doneCount: checklist.filter(({ isDone }) => isDone).length,
          count: checklist.length,
        })
      : formatDuration(visit.durationSeconds),
    damageReportCount > 0 &&
      t("portal.visits.damageCount", { count: damageReportCount }),
  ];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("PortalVisit", { shiftId: visit.id })}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <BrandPanel>
        <View style={styles.statusLine}>
          <Icon icon={CircleCheckIcon} size={16} color="accent" />
          <Text variant="label" color="accent" style={styles.fill}>
            {describeLastVisit(visit)}
          </Text>
          <Icon icon={ChevronRightIcon} color="accent" />
        </View>
        <Text variant="title1" color="onBrand">
          {visit.site.name}
        </Text>
        <Text variant="bodySmall" color="onBrandSecondary">
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {finishPhotoIds.length > 0 && (
          <View style={styles.photos}>
            {finishPhotoIds.slice(0, PHOTO_COLUMN_COUNT).map((photoId) => (
              <Photo key={photoId} photoId={photoId} style={styles.photo} />
            ))}
          </View>
        )}
      </BrandPanel>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  photos: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.lg },
  photo: {
    flex: 1,
    maxWidth: `${100 / PHOTO_COLUMN_COUNT}%`,
    aspectRatio: 1,
    borderRadius: radii.md,
  },
});
