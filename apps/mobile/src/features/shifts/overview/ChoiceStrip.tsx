import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SectionHeader } from "../../../ui/SectionHeader";
import { spacing } from "../../../ui/tokens";
import { ChoiceTile } from "../ChoiceTile";

const TILE_WIDTH = 72;
const TILE_PITCH = TILE_WIDTH + spacing.sm;

interface ChoiceStripProps {
  title: string;
  options: { value: string; label: string; caption?: string }[];
  value: string;
  onChange: (value: string) => void;
}

/** A row of tiles that scrolls sideways and keeps the chosen one in the middle. */
export function ChoiceStrip({
  title,
  options,
  value,
  onChange,
}: ChoiceStripProps): ReactNode {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const isLaidOutRef = useRef(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const centeredOffset = Math.max(
    0,
    spacing.lg + selectedIndex * TILE_PITCH - (width - TILE_WIDTH) / 2,
  );

  useEffect(() => {
    if (isLaidOutRef.current) {
      scrollRef.current?.scrollTo({ x: centeredOffset });
    }
  }, [centeredOffset]);

  function applyInitialOffset(): void {
    isLaidOutRef.current = true;
    scrollRef.current?.scrollTo({ x: centeredOffset, animated: false });
  }

  return (
    <>
      <SectionHeader title={title} variant="label" />
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={applyInitialOffset}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {options.map((option) => (
          <ChoiceTile
            key={option.value}
            role="radio"
            label={option.label}
            caption={option.caption}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.tile}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  tiles: { gap: TILE_PITCH - TILE_WIDTH, paddingHorizontal: spacing.lg },
  tile: { width: TILE_WIDTH },
});
