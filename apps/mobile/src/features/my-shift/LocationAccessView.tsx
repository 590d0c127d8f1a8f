import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { Site } from "@tidyshift/domain/schemas/sites";
import LocateIcon from "lucide-react-native/icons/locate";
import LockIcon from "lucide-react-native/icons/lock";
import PlayIcon from "lucide-react-native/icons/play";
import SettingsIcon from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import type { LocationAccess } from "../../ports/location";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { Illustration } from "../../ui/Illustration";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { NavBar } from "../../ui/NavBar";
import { PressableRow } from "../../ui/PressableRow";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StepNumber } from "../../ui/StepNumber";
import { StickyFooter } from "../../ui/StickyFooter";
import { Strong, Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useIsShortWindow } from "../../ui/useIsShortWindow";
import { useDeviceLocation } from "../location/DeviceLocationProvider";
import { useDescribeShiftTime } from "../my-schedule/useDescribeShiftTime";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { SiteInstructionsSheet } from "./SiteInstructions";

type MissingAccess = Exclude<LocationAccess, "granted" | "undetermined">;

const SETTINGS_STEPS = {
  denied: [],
  blocked: ["openLocation", "allowWhileUsing"],
  approximate: ["openLocation", "enablePrecise"],
  services_off: ["openServices", "enableServices"],
} as const satisfies Record<MissingAccess, string[]>;

/** Explains which location setting stands in the way of a clock-in and how to change it. */
export function LocationAccessView({
  shift,
  site,
  access,
}: {
  shift: Shift;
  site: Site | undefined;
  access: MissingAccess;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { links } = usePorts();
  const { requestAccess } = useDeviceLocation();
  const describeShiftTime = useDescribeShiftTime();
  const instructionsSheet = useDisclosure();
  const isShortWindow = useIsShortWindow();
  const platform = Platform.OS === "android" ? "android" : "ios";
  const isPermissionDenied = access === "denied" || access === "blocked";

  return (
    <Screen>
      <NavBar title={shift.site.name} onBack={() => navigation.goBack()} />
      <ScreenBody>
        {!isShortWindow && <Illustration name="locationDenied" />}
        <Text
          role="heading"
          variant={isShortWindow ? "title2" : "title1"}
          align="center"
        >
          {t(`location.${access}.title`)}
        </Text>
        <Text
          variant={isShortWindow ? "bodySmall" : "body"}
          color="textSecondary"
          align="center"
          style={styles.explanation}
        >
          {t(`location.${access}.message`)} {t("location.privacy")}
        </Text>
        {SETTINGS_STEPS[access].length > 0 && (
          <ListGroup inset="badge">
            {SETTINGS_STEPS[access].map((step, index) => (
              <PressableRow key={step}>
                <StepNumber number={index + 1} />
                <Text>
                  <Trans
                    i18nKey={`location.steps.${platform}.${step}`}
                    components={{ b: <Strong /> }}
                  />
                </Text>
              </PressableRow>
            ))}
          </ListGroup>
        )}
        <ListGroup>
          <ListRow
            leading={<SiteThumbnail photoId={site?.photoIds[0]} />}
            title={describeShiftTime(shift)}
            subtitle={t("myShift.accessAndInstructions")}
            onPress={instructionsSheet.open}
          />
        </ListGroup>
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t(
            isPermissionDenied ? "myShift.clockIn" : "location.clockInWithout",
          )}
          icon={isPermissionDenied ? LockIcon : PlayIcon}
          variant="neutral"
          size={isPermissionDenied ? "large" : "regular"}
          isDisabled={isPermissionDenied}
          onPress={() =>
            navigation.navigate("ClockInReason", {
              shiftId: shift.id,
              position: null,
            })
          }
        />
        {access === "denied" ? (
          <Button
            label={t("location.allow")}
            icon={LocateIcon}
            onPress={() => void requestAccess()}
          />
        ) : (
          <Button
            label={t("location.openSettings")}
            icon={SettingsIcon}
            onPress={() =>
              void (access === "services_off"
                ? links.openLocationSettings()
                : links.openSettings())
            }
          />
        )}
      </StickyFooter>
      {instructionsSheet.isOpen && (
        <SiteInstructionsSheet
          shift={shift}
          site={site}
          onClose={instructionsSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
