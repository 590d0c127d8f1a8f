import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE } from "../../ui/tokens";

/** The last row of a card that shows only the start of a list. */
export function ShowAllRow({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <PressableRow onPress={onPress} style={styles.row}>
      <Text variant="label" color="primary">
        {label}
      </Text>
      <Chevron />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "space-between", minHeight: MIN_TOUCH_SIZE },
});
