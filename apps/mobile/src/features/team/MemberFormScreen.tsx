import type { Member } from "@tidyshift/domain/schemas/members";
import MailIcon from "lucide-react-native/icons/mail";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { CallButton } from "../../ui/CallButton";
import { IconText } from "../../ui/IconText";
import { ListGroup } from "../../ui/ListGroup";
import { MemberAbsences } from "../absences/MemberAbsences";
import { InviteStatusRow } from "../invites/InviteStatusRow";
import { DeactivateMemberRow } from "./DeactivateMemberRow";
import { useMember, useSendMemberInvite } from "./member-queries";
import { MemberFields } from "./MemberFields";
import { MemberHeader } from "./MemberHeader";
import { MemberRecordLinks } from "./MemberRecordLinks";
import { ReactivateMemberButton } from "./ReactivateMemberButton";
import { ReadOnlyMember } from "./ReadOnlyMember";
import { useMemberForm } from "./useMemberForm";

export function MemberFormScreen({
  route,
}: ScreenProps<"MemberForm">): ReactNode {
  const memberId = route.params?.memberId;
  return memberId === undefined ? (
    <MemberEditor />
  ) : (
    <ExistingMember memberId={memberId} />
  );
}

function ExistingMember({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <FormLoader title={t("team.member")} query={useMember(memberId)}>
      {(member) =>
        role === "owner" || member.role === "cleaner" ? (
          <MemberEditor member={member} />
        ) : (
          <ReadOnlyMember member={member} />
        )
      }
    </FormLoader>
  );
}

function MemberEditor({ member }: { member?: Member }): ReactNode {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { memberId, form, submitForm } = useMemberForm(member, () =>
    setIsSaved(true),
  );
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const inviteAction = useSendMemberInvite(memberId);
  const isCurrentUser = useMembership().memberId === memberId;

  return (
    <FormScreen
      title={t(member ? "team.editTitle" : "team.newTitle")}
      isDirty={isDirty}
      isDone={isSaved}
      navBarAction={member && <CallButton phone={member.phone} />}
      footer={
        <Button
          label={t(member ? "common.saveChanges" : "invites.send")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {member ? (
        <MemberHeader member={member} />
      ) : (
        <IconText icon={MailIcon}>{t("team.inviteHint")}</IconText>
      )}
      {member?.active === false && (
        <ReactivateMemberButton memberId={memberId} />
      )}
      {member?.active && member.inviteStatus !== "joined" && (
        <ListGroup>
          {/* An edited address gets its invite by saving, which also voids the old address's invite. */}
          <InviteStatusRow
            invite={member}
            sendAction={
              dirtyFields.email
                ? { ...inviteAction, run: submitForm }
                : inviteAction
            }
          />
        </ListGroup>
      )}
      <MemberFields form={form} member={member} />
      {member && <MemberAbsences member={member} />}
      {member && <MemberRecordLinks memberId={memberId} />}
      {member?.active && !isCurrentUser && (
        <DeactivateMemberRow member={member} />
      )}
    </FormScreen>
  );
}
