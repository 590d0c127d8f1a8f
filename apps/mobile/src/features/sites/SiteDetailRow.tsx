import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldError } from "../../ui/FieldError";
import { Icon } from "../../ui/Icon";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";

interface SiteDetailRowProps {
  icon: LucideIcon;
  title: string;
  /** Cut to one line. An empty one shows a prompt to add something. */
  summary: string;
  error: string | undefined;
  onPress: () => void;
}

export function SiteDetailRow({
  icon,
  title,
  summary,
  error,
  onPress,
}: SiteDetailRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PressableRow onPress={onPress}>
        <Icon icon={icon} />
        <Text color={error === undefined ? "textPrimary" : "danger"}>
          {title}
        </Text>
        <Text
          color="textSecondary"
          align="right"
          numberOfLines={1}
          style={styles.summary}
        >
          {summary.trim().split("\n")[0] || t("sites.addDetail")}
        </Text>
        <Chevron />
      </PressableRow>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
