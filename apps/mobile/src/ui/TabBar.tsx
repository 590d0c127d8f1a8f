import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { pressedStyle } from "./motion";
import { Strong, Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";

export function createTabOptions(
  title: string,
  icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={22}
        color={focused ? "primary" : "textSecondary"}
      />
    ),
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }): void {
    navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {tabBarIcon?.({ focused: isSelected, color: "", size: 22 })}
            </View>
            <Text
              variant="micro"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {isSelected ? <Strong color="primary">{title}</Strong> : title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
  // Android drops the corner radius of a view whose background is added later, so it always has one.
  pill: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primarySubtle },
}));
