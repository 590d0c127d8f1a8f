import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "./theme";
import { radii } from "./tokens";

/** Where a separator starts, by what precedes the text of the rows. */
export const separatorInsets = {
  text: 16,
  icon: 48,
  badge: 56,
  avatar: 68,
  thumbnail: 76,
};

export type SeparatorInset = keyof typeof separatorInsets;

export function Separator({
  inset = "text",
}: {
  inset?: SeparatorInset;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.separator, { marginLeft: separatorInsets[inset] }]} />
  );
}

interface ListGroupProps {
  inset?: SeparatorInset;
  /** For a group inside a sheet, which has the same color. */
  isOutlined?: boolean;
  children: ReactNode;
}

/** A rounded surface with a separator between its children. */
export function ListGroup({
  inset,
  isOutlined = false,
  children,
}: ListGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, isOutlined && styles.outlined]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={inset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  inset?: SeparatorInset;
  children: ReactNode;
}

/** One row of a group in a virtualized list, where the rows have no common parent. */
export function ListGroupCell({
  isFirst,
  isLast,
  inset,
  children,
}: ListGroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.group,
        !isFirst && styles.squareTop,
        !isLast && styles.squareBottom,
      ]}
    >
      {!isFirst && <Separator inset={inset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: { height: 1, backgroundColor: colors.border },
}));
