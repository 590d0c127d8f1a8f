import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChangeRow } from "../../ui/ChangeRow";
import { spacing } from "../../ui/tokens";
import type { ChangeDescription } from "./describe-changes";

export function ChangeList({
  changes,
}: {
  changes: ChangeDescription[];
}): ReactNode {
  return (
    changes.length > 0 && (
      <View style={styles.list}>
        {changes.map((change, index) => (
          <ChangeRow key={index} {...change} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
