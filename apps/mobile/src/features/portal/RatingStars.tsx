import { MAX_RATING_STARS } from "@tidyshift/domain/schemas/proof-of-service";
import StarIcon from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { usePorts } from "../../ports/ports";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { MIN_TOUCH_SIZE } from "../../ui/tokens";

const STAR_VALUES = Array.from(
  { length: MAX_RATING_STARS },
  (_, index) => index + 1,
);

function Star({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}): ReactNode {
  return (
    <Icon
      icon={StarIcon}
      size={size}
      color={isFilled ? "primary" : "borderStrong"}
      isFilled={isFilled}
    />
  );
}

export function RatingStars({
  stars,
  size = 20,
}: {
  stars: number;
  size?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("portal.rating.stars", { count: stars })}
      style={styles.stars}
    >
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= stars} size={size} />
      ))}
    </View>
  );
}

interface RatingInputProps {
  /** 0 while none is chosen. */
  stars: number;
  onChange: (stars: number) => void;
}

export function RatingInput({ stars, onChange }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePorts();

  function selectStars(value: number): void {
    haptics.play("selection");
    onChange(value);
  }

  return (
    <View role="radiogroup" style={styles.input}>
      {STAR_VALUES.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={t("portal.rating.stars", { count: value })}
          aria-checked={value === stars}
          onPress={() => selectStars(value)}
          style={({ pressed }) => [styles.starButton, pressed && pressedStyle]}
        >
          <Star isFilled={value <= stars} size={28} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row", gap: 2 },
  input: { flexDirection: "row", justifyContent: "center" },
  starButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
