import { evaluateGeofence } from "@tidyshift/domain/rules/geofence";
import { removeUnstorableCharacters } from "@tidyshift/domain/schemas/fields";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import PlayIcon from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import {
  useStackNavigation,
  type ScreenProps,
  type StackRoutes,
} from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { NavBar } from "../../ui/NavBar";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { createThemedStyles } from "../../ui/theme";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/tokens";
import { useExclusiveAction } from "../../ui/useExclusiveAction";
import { useIsShortWindow } from "../../ui/useIsShortWindow";
import { OwnShiftLoader } from "./OwnShiftLoader";
import { ReasonPicker, type ReasonKind } from "./ReasonPicker";
import { MAP_OVERLAP, ShiftMapHeader } from "./ShiftMapHeader";
import { useClockInWithReason } from "./useClockInWithReason";

const MAX_REASON_NOTE_LENGTH = 500;

export function ClockInReasonScreen({
  route,
}: ScreenProps<"ClockInReason">): ReactNode {
  return (
    <OwnShiftLoader shiftId={route.params.shiftId}>
      {(shift) => <ClockInReason shift={shift} {...route.params} />}
    </OwnShiftLoader>
  );
}

function ClockInReason({
  shift,
  ...params
}: StackRoutes["ClockInReason"] & { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const { haptics } = usePorts();
  const { formatDistance } = useFormatters();
  const [kind, setKind] = useState<ReasonKind>();
  const [note, setNote] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const clockInWithReason = useClockInWithReason(shift, params);

  const { distanceMeters } = evaluateGeofence(shift.site, params.position);
  const distance =
    distanceMeters === null ? undefined : formatDistance(distanceMeters);
  const situation = distance === undefined ? "noLocation" : "outside";
  const title = t(`clockInReason.${situation}.title`, { distance });
  const presetText =
    kind === undefined || kind === "other"
      ? ""
      : t(`clockInReason.kinds.${kind}`);
  const reason = [presetText, removeUnstorableCharacters(note).trim()]
    .filter(Boolean)
    .join(". ");

  const submission = useExclusiveAction(async () => {
    setWasSubmitted(true);
    if (reason === "") {
      haptics.play("error");
      return;
    }
    await clockInWithReason(reason);
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {isShortWindow ? (
        <View style={{ paddingTop: insets.top }}>
          <NavBar title={title} onBack={() => navigation.goBack()} />
        </View>
      ) : (
        <ShiftMapHeader
          site={shift.site}
          position={params.position}
          markerNames={{ pin: shift.site.name, position: t("team.you") }}
          style={[
            styles.map,
            {
              minHeight: insets.top + MIN_TOUCH_SIZE + spacing.lg + MAP_OVERLAP,
            },
          ]}
        />
      )}
      <View
        style={[
          isShortWindow ? styles.page : styles.sheet,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.content}
        >
          {isShortWindow ? (
            <Text variant="bodySmall" color="textSecondary">
              {t(`clockInReason.${situation}.message`)}
            </Text>
          ) : (
            <View style={styles.intro}>
              <StatusChip
                label={t(`clockInReason.${situation}.chip`)}
                icon={MapPinOffIcon}
                tone="warning"
              />
              <Text role="heading" variant="title1">
                {title}
              </Text>
              <Text color="textSecondary">
                {t(`clockInReason.${situation}.message`)}
              </Text>
            </View>
          )}
          <ReasonPicker value={kind} onChange={setKind} />
        </ScrollView>
        <View style={styles.footer}>
          <TextField
            label={t("clockInReason.note")}
            isLabelHidden
            placeholder={t("clockInReason.note")}
            value={note}
            onChangeText={setNote}
            maxLength={MAX_REASON_NOTE_LENGTH}
            enterKeyHint="done"
            error={
              wasSubmitted && reason === ""
                ? t("clockInReason.missing")
                : undefined
            }
          />
          <View>
            <Button
              label={t("clockInReason.confirm")}
              icon={PlayIcon}
              isIconFilled
              size="large"
              isLoading={submission.isRunning}
              onPress={submission.run}
            />
            {!isShortWindow && (
              <Button
                label={t("common.cancel")}
                variant="text"
                onPress={() => navigation.goBack()}
              />
            )}
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flexGrow: 1, backgroundColor: colors.background },
  page: { flex: 1 },
  sheet: {
    flexShrink: 1,
    marginTop: -MAP_OVERLAP,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  intro: { alignItems: "flex-start", gap: spacing.xs, paddingTop: spacing.xxl },
  footer: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
