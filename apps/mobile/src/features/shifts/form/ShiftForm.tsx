import { CommonActions } from "@react-navigation/native";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import LockIcon from "lucide-react-native/icons/lock";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useMembership } from "../../../auth/membership-context";
import { FormScreen } from "../../../forms/FormScreen";
import { TimezoneNote } from "../../../i18n/TimezoneNote";
import { useStackNavigation } from "../../../navigation/routes";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { useDisclosure } from "../../../ui/useDisclosure";
import { isShiftStarted } from "../display-status";
import { OverlapBanner } from "../OverlapBanner";
import { EditScopeSheet } from "./EditScopeSheet";
import { RepeatFields } from "./RepeatFields";
import { countPlannedShifts, type ShiftPrefill } from "./shift-form-values";
import { ShiftFields } from "./ShiftFields";
import { useShiftForm } from "./useShiftForm";

// The part of the window, below the navigation bar, that the footer never covers.
const VISIBLE_BODY_FRACTION = 0.55;

export function ShiftForm({
  shift,
  prefill = {},
}: {
  shift?: Shift;
  prefill?: ShiftPrefill;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { planStatus } = useMembership().company;
  const form = useShiftForm(shift, prefill, (savedShift) => {
    // An edit of the series can remove the occurrence that the overview below shows.
    const previousRoute = navigation.getState().routes.at(-2);
    if (shift && previousRoute?.name === "ShiftOverview") {
      navigation.dispatch({
        ...CommonActions.setParams({ shiftId: savedShift.id }),
        source: previousRoute.key,
      });
    }
  });
  const { height: windowHeight } = useWindowDimensions();
  const scopeSheet = useDisclosure();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { values, overlap } = form;
  const isStarted = shift !== undefined && isShiftStarted(shift);

  function getSubmitLabel(): string {
    if (shift) {
      return t("common.saveChanges");
    }
    const count = countPlannedShifts(values);
    return count > 1 ? t("shifts.createMany", { count }) : t("shifts.create");
  }

  function handleSubmit(): void {
    if (shift?.recurrence && form.isDirty) {
      form.validateForm(scopeSheet.open);
    } else {
      form.submitForm(values.isRepeating ? "future" : "single");
    }
  }

  function scrollToBanner({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    const visibleHeight = windowHeight * VISIBLE_BODY_FRACTION;
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y + layout.height - visibleHeight),
    });
  }

  return (
    <FormScreen
      title={t(shift ? "shifts.editTitle" : "shifts.newTitle")}
      isDirty={form.isDirty}
      isDone={form.isSaved}
      scrollRef={scrollRef}
      footer={
        <Button
          label={getSubmitLabel()}
          isDisabled={overlap !== undefined}
          isLoading={form.isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      {shift === undefined && planStatus === "canceled" && (
        <Banner
          tone="danger"
          icon={CreditCardIcon}
          title={t("errors.plan_canceled")}
        />
      )}
      {isStarted && (
        <Banner
          tone="neutral"
          icon={LockIcon}
          title={t("errors.shift_started")}
          message={t("shifts.startedHint")}
        />
      )}
      <ShiftFields form={form} shiftId={shift?.id} isStarted={isStarted} />
      {overlap && (
        <View onLayout={scrollToBanner}>
          <OverlapBanner
            overlap={overlap.details}
            requestedDate={overlap.scope === "single" ? values.date : undefined}
            onMove={isStarted ? undefined : form.changeValues}
          />
        </View>
      )}
      <TimezoneNote />
      <RepeatFields form={form} isOptional={!shift?.recurrence} />
      {shift && scopeSheet.isOpen && (
        <EditScopeSheet shift={shift} form={form} onClose={scopeSheet.close} />
      )}
    </FormScreen>
  );
}
