import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../../auth/membership-context";
import { useStackNavigation } from "../../../navigation/routes";
import { Banner } from "../../../ui/Banner";
import { useNow } from "../../../ui/useNow";
import { STAFFING_STATUS_STYLES } from "../staffing-status";

/** Offers to find cover for each late or absent cleaner, or for a shift without one, until the shift is over. */
export function CoverBanners({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const ownMemberId = useMembership().memberId;
  const now = useNow(MINUTE_SECONDS);
  if (shift.status === "canceled" || now >= new Date(shift.end)) {
    return null;
  }

  function buildCoverAction(memberId?: string): {
    label: string;
    onPress: () => void;
  } {
    return {
      label: t("cover.title"),
      onPress: () =>
        navigation.navigate("FindCover", { shiftId: shift.id, memberId }),
    };
  }

  if (shift.cleaners.length === 0) {
    return (
      <Banner
        tone="warning"
        icon={UserXIcon}
        title={t("shifts.unassignedHint")}
        action={buildCoverAction()}
      />
    );
  }
  return shift.cleaners.map(
    ({ id, firstName, state }) =>
      (state === "late" || state === "absent") && (
        <Banner
          key={id}
          tone="warning"
          icon={STAFFING_STATUS_STYLES[state].icon}
          title={
            id === ownMemberId && state === "late"
              ? t("dashboard.selfNotClockedIn")
              : t(`shifts.needsCover.${state}`, { name: firstName })
          }
          action={buildCoverAction(id)}
        />
      ),
  );
}
