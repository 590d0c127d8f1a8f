import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { createThemedStyles } from "../../ui/theme";
import { tileStyles } from "./tile-styles";

export function DashboardSkeleton(): ReactNode {
  const { financeAccess } = useMembership();

  return (
    <>
      <View style={tileStyles.row}>
        <SkeletonTile style={tileStyles.progress} />
        {financeAccess && <SkeletonTile style={tileStyles.revenue} />}
      </View>
      <SkeletonList rowCount={2} />
      <SkeletonList />
    </>
  );
}

function SkeletonTile({ style }: { style: ViewStyle }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[style, styles.tile]}>
      <SkeletonBlock width={56} height={8} />
      <SkeletonBlock width={76} height={28} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="60%" height={8} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { justifyContent: "space-between", backgroundColor: colors.surface },
}));
