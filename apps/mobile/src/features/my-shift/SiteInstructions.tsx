import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { Site } from "@tidyshift/domain/schemas/sites";
import type { LucideIcon } from "lucide-react-native";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import ClockIcon from "lucide-react-native/icons/clock";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { BottomSheet } from "../../ui/BottomSheet";
import { Icon } from "../../ui/Icon";
import { IconText } from "../../ui/IconText";
import { ListGroup, separatorInsets } from "../../ui/ListGroup";
import { Strong, Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { CallOfficeButton } from "../my-schedule/CallOfficeButton";
import { listTeammateNames } from "../my-schedule/own-schedule";
import { useDescribeShiftTime } from "../my-schedule/useDescribeShiftTime";
import { PhotoGrid } from "../photos/PhotoGrid";

function NoteSection({
  icon,
  title,
  children,
}: {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon icon={icon} color="primary" />
        <Text role="heading" variant="label" color="primary">
          {title}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Emphasizes runs of three or more digits, which are usually door codes. */
function AccessNotes({ text }: { text: string }): ReactNode {
  return (
    <Text selectable>
      {text
        .split(/(\d{3,})/)
        .map((part, index) =>
          index % 2 === 1 ? <Strong key={index}>{part}</Strong> : part,
        )}
    </Text>
  );
}

export function SiteInstructions({
  site,
  isOutlined,
}: {
  site: Site | undefined;
  isOutlined?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (site === undefined) {
    return null;
  }

  const { accessNotes, instructions, photoIds, checklist } = site;
  return (
    <ListGroup inset="icon" isOutlined={isOutlined}>
      {accessNotes !== "" && (
        <NoteSection icon={KeyRoundIcon} title={t("myShift.access")}>
          <AccessNotes text={accessNotes} />
        </NoteSection>
      )}
      <NoteSection icon={ClipboardListIcon} title={t("myShift.instructions")}>
        {instructions !== "" && <Text selectable>{instructions}</Text>}
        {instructions === "" && photoIds.length === 0 && (
          <Text color="textSecondary">{t("myShift.noInstructions")}</Text>
        )}
        {photoIds.length > 0 && (
          <View style={styles.photos}>
            <PhotoGrid photoIds={photoIds} />
          </View>
        )}
      </NoteSection>
      {checklist.length > 0 && (
        <NoteSection icon={ListChecksIcon} title={t("myShift.checklist")}>
          {checklist.map((label) => (
            <View key={label} style={styles.checklistItem}>
              <Text aria-hidden color="textSecondary" style={styles.bullet}>
                •
              </Text>
              <Text>{label}</Text>
            </View>
          ))}
        </NoteSection>
      )}
    </ListGroup>
  );
}

export function ShiftFacts({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const describeShiftTime = useDescribeShiftTime();
  const teammateNames = listTeammateNames(shift, useMembership().memberId);
  return (
    <View style={styles.facts}>
      <IconText icon={ClockIcon}>
        <Strong>{describeShiftTime(shift)}</Strong>
        {teammateNames.length > 0 &&
          ` · ${t("myShift.teammates", { names: formatList(teammateNames) })}`}
      </IconText>
      <IconText icon={MapPinIcon}>{shift.site.address}</IconText>
      <TimezoneNote />
    </View>
  );
}

export function SiteInstructionsSheet({
  shift,
  site,
  onClose,
}: {
  shift: Shift;
  site: Site | undefined;
  onClose: () => void;
}): ReactNode {
  return (
    <BottomSheet title={shift.site.name} onClose={onClose}>
      <ShiftFacts shift={shift} />
      <SiteInstructions site={site} isOutlined />
      <CallOfficeButton />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  content: { gap: spacing.xs, paddingLeft: separatorInsets.icon },
  checklistItem: { flexDirection: "row", gap: spacing.sm },
  bullet: { flexShrink: 0 },
  photos: { marginVertical: spacing.xs },
  facts: { gap: spacing.xs },
});
