import type {
  SubstitutionProposal,
  SubstitutionSource,
} from "@tidyshift/domain/schemas/substitutions";
import { formatDuration } from "@tidyshift/locales/formatters";
import type { TFunction } from "i18next";
import PencilIcon from "lucide-react-native/icons/pencil";
import UserRoundSearchIcon from "lucide-react-native/icons/user-round-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { BrandPanel } from "../../ui/BrandPanel";
import { IconButton } from "../../ui/IconButton";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";
import { radii, spacing } from "../../ui/tokens";
import { countShifts } from "./proposal-items";

function describeSubject(
  t: TFunction,
  source: SubstitutionSource,
  name: string | null,
): string {
  if (name === null) {
    return t("cover.subject.unassigned");
  }
  if ("leavingMemberId" in source) {
    return t("cover.subject.leaving", { name });
  }
  return t(
    "absenceId" in source ? "cover.subject.absent" : "cover.subject.replaced",
    { name },
  );
}

export function CoverHeader({
  source,
  proposal: { replacedMemberName, absence, items },
}: {
  source: SubstitutionSource;
  proposal: SubstitutionProposal;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDateRange } = useFormatters();
  const plannedSeconds = items.reduce(
    (sum, item) => sum + item.plannedSeconds,
    0,
  );
  const details = [
    absence && formatDateRange(absence),
    items.length > 0 && t("shifts.count", { count: countShifts(items) }),
    items.length > 0 &&
      formatDuration(plannedSeconds).replaceAll(" ", "\u00A0"),
  ];

  return (
    <BrandPanel style={styles.panel}>
      {replacedMemberName === null ? (
        <IconTile icon={UserRoundSearchIcon} tone="onBrand" size={48} />
      ) : (
        <Avatar name={replacedMemberName} size={48} />
      )}
      <View style={styles.titles}>
        <Text variant="headline" color="onBrand">
          {describeSubject(t, source, replacedMemberName)}
        </Text>
        <Text variant="bodySmall" color="onBrandSecondary">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      {absence && (
        <View style={styles.editButton}>
          <IconButton
            icon={PencilIcon}
            label={t("absences.edit")}
            color="onBrandSecondary"
            onPress={() =>
              navigation.navigate("AbsenceForm", { absenceId: absence.id })
            }
          />
        </View>
      )}
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
  editButton: { marginRight: -spacing.md },
  titles: { flex: 1, paddingLeft: spacing.md },
});
