import type { ProofOfService } from "@tidyshift/domain/schemas/proof-of-service";
import CheckIcon from "lucide-react-native/icons/check";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../ui/Icon";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

/** The read-only checklist of a visit. An empty one renders nothing. */
export function VisitChecklist({
  checklist,
}: Pick<ProofOfService, "checklist">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  if (checklist.length === 0) {
    return null;
  }
  return (
    <View style={styles.card}>
      <SectionHeader
        title={t("sites.checklist.title")}
        detail={t("portal.checklist.progress", {
          doneCount: checklist.filter(({ isDone }) => isDone).length,
          totalCount: checklist.length,
        })}
      />
      {checklist.map(({ label, isDone }) => (
        <View
          key={label}
          accessible
          aria-label={t(
            isDone
              ? "portal.checklist.itemDone"
              : "portal.checklist.itemNotDone",
            { label },
          )}
          style={styles.item}
        >
          <Icon
            icon={isDone ? CheckIcon : CircleDashedIcon}
            size={18}
            strokeWidth={2.4}
            color={isDone ? "primary" : "textSecondary"}
          />
          <Text
            variant="bodySmall"
            color={isDone ? "textPrimary" : "textSecondary"}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.md },
}));
