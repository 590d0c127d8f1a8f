import Building2Icon from "lucide-react-native/icons/building-2";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions } from "react-native";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { OptionSheet } from "../../ui/OptionSheet";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import type { ScheduleView } from "./useScheduleView";

// Below this width, in points at normal text size, the grouping's name does not fit beside the dates.
const MIN_WIDTH_FOR_GROUPING_LABEL = 390;

const GROUPING_ICONS = { cleaner: UsersIcon, site: Building2Icon };

export function GroupingButton({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const sheet = useDisclosure();
  const label = t(`schedule.grouping.${view.grouping}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        hitSlop={{ left: 6, right: 6 }}
        onPress={sheet.open}
        style={({ pressed }) => [styles.grouping, pressed && pressedStyle]}
      >
        {width / fontScale >= MIN_WIDTH_FOR_GROUPING_LABEL ? (
          <>
            <Text variant="label" color="primary">
              {label}
            </Text>
            <Icon icon={ChevronDownIcon} size={16} color="primary" />
          </>
        ) : (
          <Icon
            icon={GROUPING_ICONS[view.grouping]}
            size={22}
            color="primary"
          />
        )}
      </Pressable>
      {sheet.isOpen && (
        <OptionSheet
          title={t("schedule.grouping.title")}
          options={[
            { value: "cleaner", label: t("schedule.grouping.cleaner") },
            { value: "site", label: t("schedule.grouping.site") },
          ]}
          value={view.grouping}
          onChange={view.setGrouping}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grouping: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 36,
    justifyContent: "center",
  },
});
