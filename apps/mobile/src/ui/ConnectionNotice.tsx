import { useQueryClient } from "@tanstack/react-query";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "../api/device-state";
import { useAccountQuery } from "../auth/account-query";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";

/** Says why the screen shows saved data: the phone is offline, or the server does not answer. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const accountQuery = useAccountQuery();

  if (isOnline && !accountQuery.isError) {
    return null;
  }
  return (
    <View role="alert" style={styles.notice}>
      <Icon icon={CloudOffIcon} size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {t(isOnline ? "auth.unreachable" : "common.offlineNotice")}
      </Text>
      {isOnline && (
        <TextLink
          label={t("common.retry")}
          color="textPrimary"
          onPress={() => void queryClient.invalidateQueries()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: colors.warningSubtle,
  },
  message: { flex: 1 },
}));
