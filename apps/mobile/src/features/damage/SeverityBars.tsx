import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useColors } from "../../ui/theme";
import type { ColorName } from "../../ui/tokens";

const BAR_PATHS = ["M3 15h3v6H3Z", "M10.5 9h3v12h-3Z", "M18 3h3v18h-3Z"];
const FILLED_BAR_COUNTS = { low: 1, medium: 2, high: 3 };

interface SeverityBarsProps {
  severity: DamageReport["severity"];
  color: ColorName;
  size: number;
}

/** An icon of three rising bars, of which one, two or three are filled. */
export function SeverityBars({
  severity,
  color,
  size,
}: SeverityBarsProps): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {BAR_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={colors[color]}
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinejoin="round"
            opacity={index < FILLED_BAR_COUNTS[severity] ? 1 : 0.25}
          />
        ))}
      </Svg>
    </View>
  );
}
