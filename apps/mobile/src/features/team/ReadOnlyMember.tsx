import { formatPhone } from "@tidyshift/domain/rules/phone";
import type { Member } from "@tidyshift/domain/schemas/members";
import { formatDuration } from "@tidyshift/locales/formatters";
import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { CallButton } from "../../ui/CallButton";
import { ValueRow } from "../../ui/FieldRow";
import { IconText } from "../../ui/IconText";
import { ListGroup } from "../../ui/ListGroup";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { MemberAbsences } from "../absences/MemberAbsences";
import { MemberHeader } from "./MemberHeader";
import { MemberRecordLinks } from "./MemberRecordLinks";

/** How a manager sees an owner or a manager. */
export function ReadOnlyMember({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  const { phone, hourlyCost, weeklyLimitSeconds } = member;
  return (
    <Screen>
      <NavBar
        title={t("team.member")}
        isModal
        action={<CallButton phone={phone} />}
        onBack={() => navigation.goBack()}
      />
      <ScreenBody isRefreshable>
        <MemberHeader member={member} />
        <ListGroup>
          <ValueRow
            label={t("team.role")}
            value={t(`team.roles.${member.role}`)}
          />
          <ValueRow label={t("common.email")} value={member.email} />
          {phone !== null && (
            <ValueRow label={t("common.phone")} value={formatPhone(phone)} />
          )}
          <ValueRow
            label={t("common.language")}
            value={LANGUAGE_NAMES[member.language]}
          />
          {hourlyCost ? (
            <ValueRow
              label={t("team.hourlyCost")}
              value={formatMoney(hourlyCost)}
            />
          ) : null}
          {weeklyLimitSeconds !== null && (
            <ValueRow
              label={t("team.weeklyLimit")}
              value={formatDuration(weeklyLimitSeconds)}
            />
          )}
        </ListGroup>
        <IconText icon={LockIcon}>{t("team.readOnlyHint")}</IconText>
        <MemberAbsences member={member} />
        <MemberRecordLinks memberId={member.id} />
      </ScreenBody>
    </Screen>
  );
}
