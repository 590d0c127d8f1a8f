import type { ActivityAction } from "@tidyshift/domain/schemas/activity-details";
import CogIcon from "lucide-react-native/icons/cog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/Avatar";
import { DetailLine } from "../../ui/DetailLine";
import { IconTile } from "../../ui/IconTile";
import { PressableRow } from "../../ui/PressableRow";
import { Strong, Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";

interface ActivityRowProps {
  /** Null for the system. */
  actorName: string | null;
  actorFirstName?: string | null;
  action: ActivityAction;
  time: string;
  details: string[];
  reason: string | undefined;
  onPress?: () => void;
  /** The changed fields. */
  children: ReactNode;
}

/**
 * Says who did what. An action without a message in `activity.actions` is a type error here.
 * Croatian and Slovenian past tenses have gender, so their sentences are passive and follow a colon.
 */
export function ActivityRow({
  actorName,
  actorFirstName,
  action,
  time,
  details,
  reason,
  onPress,
  children,
}: ActivityRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PressableRow style={styles.row} onPress={onPress}>
      {actorName === null ? (
        <IconTile icon={CogIcon} tone="neutral" size={32} />
      ) : (
        <Avatar name={actorName} size={32} />
      )}
      <View style={styles.content}>
        <View>
          <View style={styles.titleLine}>
            <Text variant="bodySmall" style={styles.sentence}>
              <Strong>
                {t("activity.actor", {
                  name: actorFirstName ?? actorName ?? t("activity.system"),
                })}
              </Strong>{" "}
              {t(`activity.actions.${action}`)}
            </Text>
            <Text variant="bodySmall" color="textSecondary" isTabular>
              {time}
            </Text>
          </View>
          <DetailLine parts={details} />
        </View>
        {children}
        {Boolean(reason) && (
          <Text variant="bodySmall">
            <Text variant="bodySmall" color="textSecondary">
              {t("activity.reasonPrefix")}
            </Text>{" "}
            {reason}
          </Text>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  titleLine: { flexDirection: "row", gap: spacing.sm },
  sentence: { flex: 1 },
});
