import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Illustration, type IllustrationName } from "./Illustration";
import { Text } from "./Text";
import { spacing } from "./tokens";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  /** A secondary action, shown below the message. */
  children?: ReactNode;
}

/** Centered in the free space of a ScreenBody, with its action at the bottom. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <>
      <View style={styles.content}>
        <Illustration name={illustration} isFlexible={action !== undefined} />
        <Text
          role="heading"
          variant="title2"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {children}
      </View>
      {action && <Button {...action} />}
    </>
  );
}

export function NoSearchResults({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t("common.noResultsTitle", { search })}
      message={t("common.noResultsMessage")}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
