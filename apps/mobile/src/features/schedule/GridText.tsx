import type { ComponentProps, ReactNode } from "react";
import { Text } from "../../ui/Text";

// The cells have a fixed size, so their text grows less than other text.
const MAX_GRID_FONT_SCALE = 1.15;

/** Text in a cell of the week grid or the day timeline. It truncates to one line by default. */
export function GridText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="micro"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...props}
    />
  );
}
