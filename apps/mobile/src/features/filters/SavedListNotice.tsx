import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ListQuery } from "../../api/company-queries";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { spacing } from "../../ui/tokens";

/** The ConnectionNotice above a list. A list without saved data reports the lost connection itself. */
export function SavedListNotice({
  query,
}: {
  query: ListQuery<unknown>;
}): ReactNode {
  return (
    <View style={styles.notice}>
      {query.data !== undefined && !query.isPlaceholderData && (
        <ConnectionNotice />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
