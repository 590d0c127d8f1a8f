import { Image } from "expo-image";
import type { ReactNode } from "react";
import logoMark from "../../assets/logo-mark.png";
import { createThemedStyles } from "./theme";

/** The app's mark. Without a tile it is meant for a brand surface. */
export function Logo({ hasTile = true }: { hasTile?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Image
      source={logoMark}
      accessible={false}
      style={[styles.mark, hasTile && styles.tile]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { width: 40, height: 40 },
  tile: { borderRadius: 10, backgroundColor: colors.logo },
}));
